import type { Schemas } from '../../api/client';
import { formatIsoDate, MINUTE_MS, toMs } from '../../time/time';

export type Departure = Schemas['TrainDeparture'];
export type Direction = Departure['direction'];
export type Call = Pick<Departure, 'scheduledTime' | 'estimatedTime' | 'status' | 'delayMin'>;

// Service continues past midnight; a longer gap than this across it is the nightly break.
const SERVICE_BREAK_MS = 120 * MINUTE_MS;

export function getExpectedTime(call: Pick<Call, 'scheduledTime' | 'estimatedTime'>): string {
  return call.estimatedTime ?? call.scheduledTime;
}

/** A train counts as gone when its minute ends, as it does on the server. */
export function hasCallPassed(call: Call, nowMs: number): boolean {
  return toMs(getExpectedTime(call)) + MINUTE_MS <= nowMs;
}

/** Drops the trains that have left since the board was fetched. */
export function listUpcoming(
  rows: Departure[],
  direction: Direction | undefined,
  nowMs: number,
): Departure[] {
  return rows.filter(
    (row) => (!direction || row.direction === direction) && !hasCallPassed(row, nowMs),
  );
}

export function hasServiceEnded(nextCall: Call, nowMs: number): boolean {
  const nextTime = getExpectedTime(nextCall);
  return (
    formatIsoDate(nextTime) !== formatIsoDate(nowMs) && toMs(nextTime) - nowMs > SERVICE_BREAK_MS
  );
}

/**
 * The board has a fixed number of rows per direction, so with both directions shown it is
 * complete only until the first of them runs out.
 */
export function trimToCompleteRows(rows: Departure[], rowsPerDirection: number): Departure[] {
  const rowCounts = new Map<Direction, number>();
  const lastIndex = rows.findIndex(({ direction }) => {
    rowCounts.set(direction, (rowCounts.get(direction) ?? 0) + 1);
    return rowCounts.get(direction) === rowsPerDirection;
  });
  return lastIndex < 0 ? rows : rows.slice(0, lastIndex + 1);
}
