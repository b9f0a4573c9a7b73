import type { ComponentType } from 'react';

export interface CameraViewProps {
  /** An http(s) URL of an MJPEG stream or an image. */
  url: string;
  /** Called when the first frame is visible. */
  onLoad: () => void;
  onError: () => void;
}

export interface FreewayServices {
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn: () => () => void;
}
