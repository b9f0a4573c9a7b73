import type { FreewayServices } from '../services/freeway';
import { NativeCameraView } from './NativeCameraView';

export function createNativeFreewayServices(): FreewayServices {
  return { CameraView: NativeCameraView };
}
