import type { SystemServices } from '../services/system';
import { NativeCommandKeyListener } from './NativeCommandKeyListener';

export function createNativeSystemServices(): SystemServices {
  return { CommandKeyListener: NativeCommandKeyListener };
}
