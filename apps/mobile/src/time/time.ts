/** Every transit time is in Asia/Taipei, whatever the phone's zone. */
import moment, { type Moment } from 'moment';

/** An ISO 8601 time with an offset, or Unix time in milliseconds. */
export type Instant = string | number;

export const TAIPEI_TIME_ZONE = 'Asia/Taipei';
export const MINUTE_MS = 60_000;
const TAIPEI_OFFSET_MIN = 480;
const STALE_THRESHOLD_MS = 120_000;

export function toTaipeiMoment(instant: Instant): Moment {
  return moment(toMs(instant)).utcOffset(TAIPEI_OFFSET_MIN);
}

export function toMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function formatClockTime(instant: Instant): string {
  return toTaipeiMoment(instant).format('HH:mm');
}

/** The calendar date as `YYYY-MM-DD`. */
export function formatIsoDate(instant: Instant): string {
  return toTaipeiMoment(instant).format('YYYY-MM-DD');
}

export function formatIsoTime(instant: Instant): string {
  return toTaipeiMoment(instant).format();
}

/** The instant at which a `YYYY-MM-DD` date starts. */
export function getMidnightMs(isoDate: string): number {
  return Date.parse(`${isoDate}T00:00:00+08:00`);
}

/** Whole minutes from `start` to `end`, rounded down so that a countdown never overpromises. */
export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.floor((toMs(end) - toMs(start)) / MINUTE_MS);
}

export function getCalendarDaysBetween(start: Instant, end: Instant): number {
  return toTaipeiMoment(end).startOf('day').diff(toTaipeiMoment(start).startOf('day'), 'days');
}

export function isDataStale(updatedAt: Instant, nowMs: number): boolean {
  return nowMs - toMs(updatedAt) > STALE_THRESHOLD_MS;
}
