import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { FreewayServices } from '../services/freeway';
import { NativeCameraView } from './NativeCameraView';

const KEEP_AWAKE_TAG = 'driving';

// Both calls reject while Android has no activity, in which case there is no screen to keep on.
function keepScreenOn(): () => void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}

export function createNativeFreewayServices(): FreewayServices {
  return { CameraView: NativeCameraView, keepScreenOn };
}
