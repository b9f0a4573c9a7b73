import type { TrackingServices } from '../services/tracking';

export function createNativeTrackingServices(): TrackingServices {
  return {};
}
