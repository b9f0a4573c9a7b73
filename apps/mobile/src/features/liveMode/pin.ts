import type { Named } from '../../i18n/names';
import { createPersistedStore } from '../../storage/persistedStore';
import { MINUTE_MS } from '../../time/time';
import type { StationTarget } from '../favorites/store';
import type { BusCallKey, TrainCallKey } from '../tracking/trip';

export interface StationKey {
  type: 'station';
  stopId: string;
  direction?: StationTarget['direction'];
  destinationId?: string;
}

export type PinTarget = StationKey | BusCallKey | (TrainCallKey & { scheduledAtMs: number });

export interface PinnedDeparture {
  badge: Named;
  colorHex: string;
  headsign: Named;
  platform: string | null;
  departAtMs: number;
  isLive: boolean;
  delayMin: number | null;
  isCancelled: boolean;
}

export interface Pin {
  id: string;
  target: PinTarget;
  stop: Named;
  startedAtMs: number;
  updatedAtMs: number;
  /** Soonest first. A train or a bus has one. */
  departures: PinnedDeparture[];
}

/** A vehicle counts as gone when the minute after its departure time ends. */
export const DEPARTURE_GRACE_MS = MINUTE_MS;

export const usePin = createPersistedStore<{ pin: Pin | null }>({
  name: 'pin',
  version: 1,
  initialState: { pin: null },
});

export function removePin(): void {
  usePin.setState({ pin: null });
}

export function findNextDeparture(pin: Pin, nowMs: number): PinnedDeparture | undefined {
  return pin.departures.find(({ departAtMs }) => nowMs < departAtMs + DEPARTURE_GRACE_MS);
}

/** The deep link of the screen on which the target was pinned. */
export function getPinPath(target: PinTarget): string {
  const toQuery = (params: object): string => {
    const entries = Object.entries(params).filter(([, value]) => value !== undefined);
    return entries.length === 0 ? '' : `?${new URLSearchParams(entries)}`;
  };
  switch (target.type) {
    case 'station':
      return `stations/${target.stopId}${toQuery({ direction: target.direction, destinationId: target.destinationId })}`;
    case 'bus':
      return `bus/routes/${target.routeId}${toQuery({ direction: target.direction, stopId: target.stopId })}`;
    case 'train':
      return `trains/${target.operator}/${target.trainNo}${toQuery({ serviceDate: target.serviceDate, stopIndex: target.stopIndex })}`;
  }
}

export function isPinned(pin: Pin | null, target: PinTarget): boolean {
  return pin !== null && getPinPath(pin.target) === getPinPath(target);
}
