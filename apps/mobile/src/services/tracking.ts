export type TrackingServices = object;
