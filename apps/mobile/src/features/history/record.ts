import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import type { Named } from '../../i18n/names';
import type { Position } from '../../services/location';
import { getMinutesBetween } from '../../time/time';

export type TravelMode = Schemas['Leg']['mode'];

export interface HistoryPoint extends Position {
  /** An ISO time. */
  t: string;
  estimated: boolean;
}

export interface StationTime extends Named {
  stationId: string;
  colorHex: string;
  /** The first station of a ride. */
  isBoarding: boolean;
  /** Null on a ride without a timetable. */
  planned: string | null;
  /** Null unless a GPS fix placed the rider at the station. */
  actual: string | null;
}

export interface HistoryRecord {
  id: string;
  kind: 'trip' | 'ride' | 'drive';
  planId: string | null;
  /** Such as "Taipei → Hsinchu". */
  title: Named;
  startedAt: string;
  endedAt: string;
  points: HistoryPoint[];
  stationTimes: StationTime[];
  /** One list of [lon, lat] pairs per leg. */
  plannedPaths: number[][][];
  distancesM: Partial<Record<TravelMode, number>>;
}

export interface HistorySummary extends Pick<
  HistoryRecord,
  'id' | 'kind' | 'title' | 'startedAt' | 'endedAt' | 'distancesM'
> {
  /** At the last station; null unless that arrival was measured. */
  delayMin: number | null;
}

export function getStationDelayMin({ planned, actual }: StationTime): number | null {
  return planned && actual ? Math.max(0, getMinutesBetween(planned, actual)) : null;
}

export function summarizeRecord(record: HistoryRecord): HistorySummary {
  const { id, kind, title, startedAt, endedAt, distancesM } = record;
  const lastStation = record.stationTimes.at(-1);
  const delayMin = lastStation ? getStationDelayMin(lastStation) : null;
  return { id, kind, title, startedAt, endedAt, distancesM, delayMin };
}

export function getTotalDistanceM({ distancesM }: Pick<HistoryRecord, 'distancesM'>): number {
  return Object.values(distancesM).reduce((sum, distanceM) => sum + distanceM, 0);
}

export function measurePathM(positions: Position[]): number {
  return positions.reduce(
    (sum, position, index) => sum + measureDistanceM(positions[index - 1] ?? position, position),
    0,
  );
}

// About 350 kB of JSON; Android cannot read a stored value above 2 MB.
const MAX_POINT_COUNT = 4000;

/** Keeps evenly spaced points, and the last one, when there are too many to store. */
export function limitPoints(points: HistoryPoint[]): HistoryPoint[] {
  const step = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => index % step === 0 || index === points.length - 1);
}

export function buildDriveRecord(
  drive: Pick<HistoryRecord, 'id' | 'title' | 'startedAt' | 'endedAt' | 'points'>,
): HistoryRecord {
  return {
    ...drive,
    kind: 'drive',
    planId: null,
    stationTimes: [],
    plannedPaths: [],
    distancesM: { car: Math.round(measurePathM(drive.points)) },
  };
}
