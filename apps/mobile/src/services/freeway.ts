export type FreewayServices = object;
