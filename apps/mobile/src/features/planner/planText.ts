import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails, pickText } from '../../i18n/names';
import { formatDate, formatDuration } from '../../time/format';
import { formatClockTime, getMinutesBetween } from '../../time/time';
import type { Leg, Plan } from './queries';

type TimeSpan = Pick<Plan, 'departAt' | 'arriveAt'>;
type Ride = Pick<Schemas['LegRide'], 'route' | 'trainNo'>;

export function getDurationMin({ departAt, arriveAt }: TimeSpan): number {
  return Math.max(getMinutesBetween(departAt, arriveAt), 1);
}

export function formatTimeSpan({ departAt, arriveAt }: TimeSpan): string {
  return `${formatClockTime(departAt)} – ${formatClockTime(arriveAt)}`;
}

export function formatSpanDuration(t: TFunction, span: TimeSpan): string {
  return formatDuration(t, getDurationMin(span));
}

export function formatRouteName(t: TFunction, { route }: Ride): string {
  return pickText(t, route.shortNameZh, route.shortNameEn);
}

export function formatRideName(t: TFunction, ride: Ride): string {
  return [formatRouteName(t, ride), ride.trainNo].filter(Boolean).join(' ');
}

/** A total with unknown parts reads "from"; an unknown fare is left out. */
export function formatFare(
  t: TFunction,
  fare: { amount: number; isApproximate: boolean; isPartial?: boolean } | null,
): string | undefined {
  if (!fare) return undefined;
  const price = `$${String(fare.amount).replace(/(?=\d{3}$)\B/, ',')}`;
  if (fare.isPartial) return t('planner.fareFrom', { price });
  return fare.isApproximate ? t('planner.approximately', { value: price }) : price;
}

export function formatTransferCount(t: TFunction, count: number): string {
  return count === 0 ? t('planner.direct') : t('planner.transfers', { count });
}

export function formatWalkDistance(t: TFunction, { totalWalkM }: Plan): string | false {
  return totalWalkM > 0 && t('planner.walkDistance', { distance: formatDistance(t, totalWalkM) });
}

export function formatPlanFacts(t: TFunction, plan: Plan): string {
  return joinDetails(t, [
    formatFare(t, plan.fare),
    plan.legs.some((leg) => leg.ride) && formatTransferCount(t, plan.transferCount),
    formatWalkDistance(t, plan),
  ]);
}

export function formatStreetLeg(t: TFunction, leg: Leg): string {
  const mode = leg.mode === 'scooter' || leg.mode === 'car' ? leg.mode : 'walk';
  return `${t(`planner.streetModes.${mode}`)} ${formatSpanDuration(t, leg)}`;
}

/** A point has no name of its own. */
export function formatLegStop(
  t: TFunction,
  stop: Schemas['LegStop'] | undefined,
  end: 'start' | 'end',
): string {
  return (
    (stop && getName(t, stop)) || t(end === 'start' ? 'planner.startPoint' : 'planner.endPoint')
  );
}

/** The plan as a message: a summary line, then one line per leg. */
export function formatItinerary(t: TFunction, plan: Plan): string {
  const legLines = plan.legs.map((leg) => {
    const stops = `${formatLegStop(t, leg.stops[0], 'start')} → ${formatLegStop(t, leg.stops.at(-1), 'end')}`;
    return `${formatClockTime(leg.departAt)} ${joinDetails(t, [leg.ride ? formatRideName(t, leg.ride) : formatStreetLeg(t, leg), stops])}`;
  });
  return [
    joinDetails(t, [formatDate(t, plan.departAt), formatTimeSpan(plan), formatPlanFacts(t, plan)]),
    ...legLines,
  ].join('\n');
}
