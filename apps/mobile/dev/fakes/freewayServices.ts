import { createElement, type ReactElement } from 'react';
import { Image } from 'react-native';

import type { CameraViewProps, FreewayServices } from '../../src/services/freeway';

function FakeCameraView({ url, onLoad, onError }: CameraViewProps): ReactElement {
  return createElement(Image, {
    testID: 'camera-view',
    source: { uri: url },
    style: { flex: 1 },
    onLoad,
    onError,
  });
}

export function createFakeFreewayServices(): FreewayServices {
  return { CameraView: FakeCameraView, keepScreenOn: () => () => undefined };
}
