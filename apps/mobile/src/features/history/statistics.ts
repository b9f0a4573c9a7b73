import type { Position } from '../../services/location';
import { formatIsoDate, getMinutesBetween, toMs, toTaipeiMoment } from '../../time/time';
import { getTotalDistanceM, type HistorySummary, type TravelMode } from './record';

export const PERIODS = ['week', 'month', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

// Taiwan Railways' own definition.
const MAX_PUNCTUAL_DELAY_MIN = 5;
const PERIOD_UNITS = { week: 'isoWeek', month: 'month', year: 'year' } as const;
const BUCKET_UNITS = { week: 'day', month: 'day', year: 'month', all: 'year' } as const;

export interface Statistics {
  tripCount: number;
  distanceM: number;
  durationMin: number;
  measuredCount: number;
  /** Null when no arrival was measured. */
  punctualShare: number | null;
  /** Shares of the distance, largest first. */
  modeShares: { mode: TravelMode; share: number }[];
}

export function listInPeriod(
  summaries: HistorySummary[],
  period: Period,
  nowMs: number,
): HistorySummary[] {
  if (period === 'all') return summaries;
  const startMs = toTaipeiMoment(nowMs).startOf(PERIOD_UNITS[period]).valueOf();
  return summaries.filter(({ startedAt }) => toMs(startedAt) >= startMs);
}

function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function computeStatistics(summaries: HistorySummary[]): Statistics {
  const distanceM = sumValues(summaries, getTotalDistanceM);
  const delaysMin = summaries.flatMap(({ delayMin }) => delayMin ?? []);
  const punctualCount = delaysMin.filter((delayMin) => delayMin <= MAX_PUNCTUAL_DELAY_MIN).length;
  const modes = new Set(summaries.flatMap((item) => Object.keys(item.distancesM) as TravelMode[]));
  return {
    tripCount: summaries.length,
    distanceM,
    durationMin: sumValues(summaries, (item) => getMinutesBetween(item.startedAt, item.endedAt)),
    measuredCount: delaysMin.length,
    punctualShare: delaysMin.length === 0 ? null : punctualCount / delaysMin.length,
    modeShares: [...modes]
      .map((mode) => ({
        mode,
        share: sumValues(summaries, ({ distancesM }) => distancesM[mode] ?? 0) / distanceM,
      }))
      .filter(({ share }) => share > 0)
      .sort((first, second) => second.share - first.share),
  };
}

/** The distance of each day, month or year in `period`. `summaries` is newest first. */
export function sumDistanceByBucket(
  summaries: HistorySummary[],
  period: Period,
  nowMs: number,
): { startMs: number; distanceM: number }[] {
  const unit = BUCKET_UNITS[period];
  const periodUnit = period === 'all' ? 'year' : PERIOD_UNITS[period];
  const firstInstant = period === 'all' ? (summaries.at(-1)?.startedAt ?? nowMs) : nowMs;
  const start = toTaipeiMoment(firstInstant).startOf(periodUnit);
  const bucketCount = toTaipeiMoment(nowMs).endOf(periodUnit).diff(start, unit) + 1;
  const trips = summaries.map((item) => [toMs(item.startedAt), getTotalDistanceM(item)] as const);
  return Array.from({ length: bucketCount }, (_, index) => {
    const startMs = start.clone().add(index, unit).valueOf();
    const endMs = start
      .clone()
      .add(index + 1, unit)
      .valueOf();
    const distanceM = sumValues(trips, ([atMs, tripM]) =>
      atMs >= startMs && atMs < endMs ? tripM : 0,
    );
    return { startMs, distanceM };
  });
}

export function countTripsByDate(summaries: HistorySummary[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { startedAt } of summaries) {
    const date = formatIsoDate(startedAt);
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

interface HeatCell extends Position {
  tripCount: number;
}

/** Counts the paths that cross each square of `cellDegrees`. */
export function countPathsByCell(paths: Position[][], cellDegrees: number): HeatCell[] {
  const cells = new Map<string, HeatCell>();
  for (const path of paths) {
    const visitedKeys = new Set<string>();
    for (const position of path) {
      const [row, column] = [position.lat, position.lon].map((degrees) =>
        Math.round(degrees / cellDegrees),
      );
      const key = `${row},${column}`;
      if (visitedKeys.has(key)) continue;
      visitedKeys.add(key);
      // A cell is drawn at its first point, which lies on the route as its centre may not.
      const cell = cells.get(key) ?? { lat: position.lat, lon: position.lon, tripCount: 0 };
      cell.tripCount += 1;
      cells.set(key, cell);
    }
  }
  return [...cells.values()];
}
