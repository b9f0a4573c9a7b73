import { createContext, use, type ComponentType } from 'react';

import type { BookingServices } from './booking';
import type { MapServices } from './map';
import type { TrackingServices } from './tracking';
import type { FreewayServices } from './freeway';
import type { PremiumServices } from './premium';
import type { SystemServices } from './system';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { Haptics } from './haptics';
import type { LocationService } from './location';

/** Everything that differs between production, development and tests. */
export interface Services
  extends
    BookingServices,
    MapServices,
    TrackingServices,
    FreewayServices,
    PremiumServices,
    SystemServices {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  connectivity: Connectivity;
  location: LocationService;
  haptics: Haptics;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
