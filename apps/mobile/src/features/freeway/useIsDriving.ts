import { useDrive } from './store';

export function useIsDriving(): boolean {
  return useDrive((state) => state.drive !== null);
}
