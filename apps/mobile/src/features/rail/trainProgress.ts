import type { Schemas } from '../../api/client';
import { toMs } from '../../time/time';
import { getExpectedTime, hasCallPassed } from './calls';

export type Train = Schemas['TrainDetail'];
export type TrainStop = Schemas['TrainStop'];

/** The stop to count down to: the rider's while it lies ahead, else the next; none at the end. */
export function findCountdownStop(
  train: Train,
  riderStopIndex: number | undefined,
  nowMs: number,
): TrainStop | undefined {
  const isAhead = (stop: TrainStop): boolean =>
    !stop.hasPassed && (!hasCallPassed(stop, nowMs) || isTrainStandingAt(train, stop));
  const remaining = train.stops.filter(isAhead);
  return (
    remaining.find((stop) => stop.stopIndex === riderStopIndex) ??
    remaining.find((stop) => stop.status !== 'cancelled')
  );
}

function isTrainStandingAt({ position }: Train, stop: TrainStop): boolean {
  return (
    position?.source === 'reported' && position.isAtStop && position.stopIndex === stop.stopIndex
  );
}

/** The stop at which the train stands, or which it approaches. */
export function getVehicleStopIndex({ position }: Train): number | undefined {
  return position ? position.stopIndex + (position.isAtStop ? 0 : 1) : undefined;
}

/** The ride to book: from the rider's stop or else the next, to `destinationId` or else the end. */
export function findRemainingRide(
  train: Train,
  riderStopIndex: number | undefined,
  destinationId: string | undefined,
  nowMs: number,
): { origin: TrainStop; destination: TrainStop } | undefined {
  const served = train.stops.filter(
    (stop) => !stop.hasPassed && stop.status !== 'cancelled' && toMs(getExpectedTime(stop)) > nowMs,
  );
  const origin = served.slice(0, -1).find((stop) => stop.stopIndex === riderStopIndex) ?? served[0];
  const later = served.filter((stop) => origin && stop.stopIndex > origin.stopIndex);
  const destination = later.find((stop) => stop.stopId === destinationId) ?? later.at(-1);
  return origin && destination && { origin, destination };
}
