import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { formatDistance } from '../../geo/distance';
import { joinDetails, pickText } from '../../i18n/names';
import { formatDuration } from '../../time/format';
import { formatClockTime, getMinutesBetween } from '../../time/time';
import type { Leg, Plan } from './queries';

export function getDurationMin({ departAt, arriveAt }: Plan | Leg): number {
  return getMinutesBetween(departAt, arriveAt);
}

export function formatTimeSpan(plan: Plan): string {
  return `${formatClockTime(plan.departAt)} – ${formatClockTime(plan.arriveAt)}`;
}

export function formatPlanDuration(t: TFunction, plan: Plan): string {
  return formatDuration(t, getDurationMin(plan));
}

export function formatRouteName(t: TFunction, { route }: Schemas['LegRide']): string {
  return pickText(t, route.shortNameZh, route.shortNameEn);
}

export function formatRideName(t: TFunction, ride: Schemas['LegRide']): string {
  return [formatRouteName(t, ride), ride.trainNo].filter(Boolean).join(' ');
}

export function formatPlanFacts(t: TFunction, plan: Plan): string {
  const hasRide = plan.legs.some((leg) => leg.ride);
  return joinDetails(t, [
    hasRide &&
      (plan.transferCount === 0
        ? t('planner.direct')
        : t('planner.transfers', { count: plan.transferCount })),
    plan.totalWalkM > 0 &&
      t('planner.walkDistance', { distance: formatDistance(t, plan.totalWalkM) }),
  ]);
}
