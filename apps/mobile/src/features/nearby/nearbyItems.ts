/** Which departures Home lists. A response ages on screen, so the rules apply here as well. */
import type { Schemas } from '../../api/client';
import { MINUTE_MS, toMs } from '../../time/time';
import { getArrivalKey } from '../bus/BusArrivalRow';
import { getArrivalMs, type BusEstimate } from '../bus/busStatus';

const MAX_BUS_DATA_AGE_MS = 300_000;
const COLLAPSED_COUNTS = { bus: 5, train: 4 };

type Train = Schemas['NearbyTrain'];

export interface NearbyTrainItem {
  station: Schemas['NearbyStation'];
  train: Train;
  following: Train | undefined;
}

export type NearbyItem = { key: string; departureMs: number } & (
  | { kind: 'bus'; stop: Schemas['NearbyBusStop']; arrival: Schemas['BusArrival'] }
  | ({ kind: 'train' } & NearbyTrainItem)
);

function hasPassed(departureMs: number, nowMs: number): boolean {
  return departureMs + MINUTE_MS <= nowMs;
}

function isBusListed(estimate: BusEstimate, nowMs: number): boolean {
  if (estimate.updatedAt && nowMs - toMs(estimate.updatedAt) > MAX_BUS_DATA_AGE_MS) return false;
  const arrivalMs = getArrivalMs(estimate);
  // A bus that has not departed is still to come, however late it is.
  return (
    arrivalMs === null || estimate.stopStatus === 'notDeparted' || !hasPassed(arrivalMs, nowMs)
  );
}

function sortByDeparture(items: NearbyItem[]): NearbyItem[] {
  return [...items].sort((first, second) => first.departureMs - second.departureMs);
}

/** Buses soonest first, then each train direction with the nearest station first. */
export function listNearbyItems(nearby: Schemas['NearbyDepartures'], nowMs: number): NearbyItem[] {
  const buses = nearby.busStops.flatMap(({ stop, arrivals }) =>
    arrivals
      .filter(({ estimate }) => isBusListed(estimate, nowMs))
      .map((arrival) => ({
        kind: 'bus' as const,
        key: getArrivalKey(arrival),
        departureMs: getArrivalMs(arrival.estimate) ?? Number.MAX_SAFE_INTEGER,
        stop,
        arrival,
      })),
  );
  const trains = nearby.trainDirections.flatMap(({ station, trains: allTrains }, index) => {
    const [train, following] = allTrains.filter(
      ({ departureTime }) => !hasPassed(toMs(departureTime), nowMs),
    );
    if (!train) return [];
    const key = `${station.stopId}/${index}`;
    const departureMs = toMs(train.departureTime);
    return { kind: 'train' as const, key, departureMs, station, train, following };
  });
  return [...sortByDeparture(buses), ...trains];
}

/** Soonest first. Each kind keeps its own share, so that a busy stop cannot crowd out trains. */
export function selectShownItems(items: NearbyItem[], isExpanded: boolean): NearbyItem[] {
  const takeShare = (kind: NearbyItem['kind']): NearbyItem[] =>
    items.filter((item) => item.kind === kind).slice(0, COLLAPSED_COUNTS[kind]);
  return sortByDeparture(isExpanded ? items : [...takeShare('bus'), ...takeShare('train')]);
}
