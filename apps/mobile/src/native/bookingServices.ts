import type { BookingServices } from '../services/booking';

export function createNativeBookingServices(): BookingServices {
  return {};
}
