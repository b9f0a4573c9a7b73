/** The one reading of a bus estimate, which every screen, widget and alert shares. */
import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { joinPhrases } from '../../i18n/names';
import { formatRange } from '../../time/format';
import {
  formatClockTime,
  getCalendarDaysBetween,
  getMinutesBetween,
  toMs,
  toTaipeiMoment,
} from '../../time/time';

export type BusEstimate = Schemas['BusEstimate'];

export interface BusStatus {
  kind:
    | 'noService'
    | 'lastGone'
    | 'noStop'
    | 'notDeparted'
    | 'arriving'
    | 'minutes'
    | 'scheduled'
    | 'headway'
    | 'unknown';
  /** Whole minutes until the live arrival; 0 for the other kinds. */
  minutes: number;
  estimate: BusEstimate | undefined;
}

// A feed can be this old on a normal day. An arrival further in the past has been and gone.
const MAX_OVERDUE_MIN = 2;

function addToUpdateTime(updatedAt: string | null, etaSec: number | null): number | null {
  return updatedAt === null || etaSec === null ? null : toMs(updatedAt) + etaSec * 1000;
}

export function getLiveArrivalMs({ updatedAt, etaSec }: BusEstimate): number | null {
  return addToUpdateTime(updatedAt, etaSec);
}

export function getFollowingArrivalMs({ updatedAt, followingEtaSec }: BusEstimate): number | null {
  return addToUpdateTime(updatedAt, followingEtaSec);
}

/** The live arrival, else the scheduled one; null if no bus is expected at a known time. */
export function getArrivalMs(estimate: BusEstimate): number | null {
  if (['noService', 'lastGone', 'noStop'].includes(estimate.stopStatus)) return null;
  const scheduledMs = estimate.scheduledTime === null ? null : toMs(estimate.scheduledTime);
  return getLiveArrivalMs(estimate) ?? scheduledMs;
}

export function getBusStatus(estimate: BusEstimate | undefined, nowMs: number): BusStatus {
  const toStatus = (kind: BusStatus['kind']): BusStatus => ({ kind, minutes: 0, estimate });
  if (!estimate) return toStatus('unknown');
  switch (estimate.stopStatus) {
    case 'noService':
    case 'lastGone':
    case 'noStop':
    case 'notDeparted':
      return toStatus(estimate.stopStatus);
  }
  const arrivalMs = getLiveArrivalMs(estimate);
  if (arrivalMs !== null) {
    const minutes = getMinutesBetween(nowMs, arrivalMs);
    if (minutes >= 1) return { kind: 'minutes', minutes, estimate };
    return toStatus(minutes >= -MAX_OVERDUE_MIN ? 'arriving' : 'unknown');
  }
  if (estimate.scheduledTime) return toStatus('scheduled');
  return toStatus(estimate.headway ? 'headway' : 'unknown');
}

export function formatHeadway(t: TFunction, headway: Schemas['BusHeadway']): string {
  const { minHeadwayMin: min, maxHeadwayMin: max } = headway;
  return t('bus.headway', { minutes: formatRange(min, max) });
}

/** The scheduled time, dated if it is past midnight, or else the headway. */
function formatSchedule(t: TFunction, estimate: BusEstimate, nowMs: number): string | undefined {
  const { scheduledTime, isPastMidnight, headway } = estimate;
  if (!scheduledTime) return headway ? formatHeadway(t, headway) : undefined;
  const needsDate = isPastMidnight || getCalendarDaysBetween(nowMs, scheduledTime) !== 0;
  const clockTime = formatClockTime(scheduledTime);
  return needsDate ? `${toTaipeiMoment(scheduledTime).format('M/D')} ${clockTime}` : clockTime;
}

export function formatBusStatus(t: TFunction, status: BusStatus, nowMs: number): string {
  const { kind, minutes, estimate } = status;
  if (kind === 'minutes') return t('time.minutes', { minutes });
  if (kind !== 'scheduled' && kind !== 'headway') return t(`bus.status.${kind}`);
  return (estimate && formatSchedule(t, estimate, nowMs)) ?? t('bus.status.unknown');
}

/** What qualifies the status: a waiting bus's time, or where a time comes from. */
export function formatBusDetail(
  t: TFunction,
  { kind, estimate }: BusStatus,
  nowMs: number,
): string | undefined {
  if (!estimate) return undefined;
  switch (kind) {
    case 'notDeparted':
      return formatSchedule(t, estimate, nowMs);
    case 'scheduled':
    case 'headway':
      return t(estimate.isDerived ? 'bus.estimated' : 'status.scheduled');
    case 'arriving':
    case 'minutes':
      return estimate.isLastBus ? t('bus.lastBus') : undefined;
    default:
      return undefined;
  }
}

export function isLiveArrival({ kind }: BusStatus): boolean {
  return kind === 'arriving' || kind === 'minutes';
}

/** The status as a screen reader says it: "in 3 minutes, live". */
export function formatSpokenBusStatus(t: TFunction, status: BusStatus, nowMs: number): string {
  return joinPhrases(t, [
    status.kind === 'minutes'
      ? t('time.inMinutes', { count: status.minutes })
      : formatBusStatus(t, status, nowMs),
    isLiveArrival(status) && t('status.live'),
    formatBusDetail(t, status, nowMs),
  ]);
}
