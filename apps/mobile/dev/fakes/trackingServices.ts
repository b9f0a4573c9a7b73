import type { TrackingServices } from '../../src/services/tracking';

export function createFakeTrackingServices(): TrackingServices {
  return {};
}
