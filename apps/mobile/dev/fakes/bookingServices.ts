import type { BookingServices } from '../../src/services/booking';

export function createFakeBookingServices(): BookingServices {
  return {};
}
