import { useSyncExternalStore } from 'react';

import { useServices } from '../services/services';
import { MINUTE_MS } from './time';

/** A value derived from the time. The component re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  select: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getNow()));
}

/** The start of the current minute, for content that changes no faster than timetables do. */
export function useCurrentMinute(): number {
  return useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
