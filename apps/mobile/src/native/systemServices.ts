import type { SystemServices } from '../services/system';
import { NativeCommandKeyListener } from './NativeCommandKeyListener';
import { createNativeShortcuts } from './shortcuts';
import { createNativeWidgets } from './widgets';

export function createNativeSystemServices(): SystemServices {
  return {
    CommandKeyListener: NativeCommandKeyListener,
    shortcuts: createNativeShortcuts(),
    widgets: createNativeWidgets(),
  };
}
