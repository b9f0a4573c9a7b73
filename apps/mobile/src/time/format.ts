import type { TFunction } from 'i18next';

import { formatClockTime, getCalendarDaysBetween, toTaipeiMoment, type Instant } from './time';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export function formatDate(t: TFunction, instant: Instant): string {
  const time = toTaipeiMoment(instant);
  const weekday = t(`time.weekdays.${WEEKDAY_KEYS[time.day()] ?? 'sun'}`);
  return t('time.date', { date: time.format(t('time.dateFormat')), weekday });
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatRelativeDate(t: TFunction, instant: Instant, nowMs: number): string {
  const dayCount = getCalendarDaysBetween(nowMs, instant);
  if (dayCount === 0) return t('time.today');
  if (dayCount === 1) return t('time.tomorrow');
  return dayCount === -1 ? t('time.yesterday') : formatDate(t, instant);
}

/** The clock time, after its date unless that is today. */
export function formatDatedTime(t: TFunction, instant: Instant, nowMs: number): string {
  const clockTime = formatClockTime(instant);
  const isToday = getCalendarDaysBetween(nowMs, instant) === 0;
  return isToday ? clockTime : `${formatRelativeDate(t, instant, nowMs)} ${clockTime}`;
}

export function formatDuration(t: TFunction, durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
}

/** "10–15", or "10" when both ends are equal. */
export function formatRange(minimum: number, maximum: number): string {
  return minimum === maximum ? String(minimum) : `${minimum}–${maximum}`;
}
