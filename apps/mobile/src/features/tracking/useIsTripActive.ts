import { useActiveTrip } from './store';

export function useIsTripActive(): boolean {
  return useActiveTrip(({ trip }) => trip !== null);
}
