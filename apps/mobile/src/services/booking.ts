export type BookingServices = object;
