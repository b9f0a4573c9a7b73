/** Maps a pin or a trip to what the lock screen shows. */
import type { TFunction } from 'i18next';

import { getName, joinDetails } from '../../i18n/names';
import type { CountdownContent } from '../../services/tracking';
import { getTextColorOn } from '../../theme/contrast';
import { BRAND_COLORS } from '../../theme/tokens';
import { formatClockTime, MINUTE_MS } from '../../time/time';
import { forecastLegs } from '../tracking/forecast';
import type { TripState } from '../tracking/store';
import { getItemAt, getLastStop } from '../tracking/trip';
import {
  formatBoardingStop,
  formatInstruction,
  formatMissedRide,
  formatTripTitle,
  getBoarding,
  isWaitingToBoard,
  TRACKING_PATH,
} from '../tracking/tripText';
import { DEPARTURE_GRACE_MS, getPinPath, type Pin, type PinnedDeparture } from './pin';

const FREE_DURATION_MS = 60 * MINUTE_MS;
const PREMIUM_DURATION_MS = 8 * FREE_DURATION_MS;
const STALE_TIMEOUT_MS = 10 * MINUTE_MS;
// Coarse times keep the content equal from one fix to the next, which spares the system updates.
const TARGET_RESOLUTION_MS = 15_000;
const TRIP_UPDATE_RESOLUTION_MS = 2 * MINUTE_MS;

type Countdown = Omit<
  CountdownContent,
  'badgeTextColorHex' | 'clockText' | 'staleText' | 'staleAtMs'
>;

export function getCountdownEndMs(startedAtMs: number, isPremium: boolean): number {
  return startedAtMs + (isPremium ? PREMIUM_DURATION_MS : FREE_DURATION_MS);
}

/** `updatedAtMs` is null for a timetable time, which does not age. */
function addStaleForm(
  t: TFunction,
  countdown: Countdown,
  updatedAtMs: number | null,
): CountdownContent {
  const { targetAtMs, endAtMs } = countdown;
  const staleAtMs = Math.min(
    updatedAtMs === null ? Infinity : updatedAtMs + STALE_TIMEOUT_MS,
    targetAtMs + DEPARTURE_GRACE_MS,
    endAtMs,
  );
  const ageText =
    updatedAtMs === null
      ? t('tracking.live.reopen')
      : t('tracking.live.stale', { time: formatClockTime(updatedAtMs) });
  return {
    ...countdown,
    badgeTextColorHex: getTextColorOn(countdown.badgeColorHex),
    clockText: formatClockTime(targetAtMs),
    staleText: staleAtMs === endAtMs ? t('tracking.live.ended') : ageText,
    staleAtMs,
  };
}

function formatDepartureStatus(t: TFunction, departure: PinnedDeparture): string | undefined {
  const { isCancelled, delayMin, isLive } = departure;
  if (isCancelled) return t('status.cancelled');
  if (!isLive) return t('status.scheduled');
  if (delayMin === null) return undefined;
  return delayMin > 0 ? t('status.delayed', { minutes: delayMin }) : t('status.onTime');
}

export function describePinCountdown(
  t: TFunction,
  pin: Pin,
  departure: PinnedDeparture,
  endAtMs: number,
): CountdownContent {
  const countdown = {
    badge: getName(t, departure.badge),
    badgeColorHex: departure.colorHex,
    title: t('common.toward', { name: getName(t, departure.headsign) }),
    detail: formatBoardingStop(t, { stop: pin.stop, platform: departure.platform }),
    timeText: joinDetails(t, [
      t('tracking.departsAt', { time: formatClockTime(departure.departAtMs) }),
      formatDepartureStatus(t, departure),
    ]),
    startAtMs: pin.startedAtMs,
    targetAtMs: departure.departAtMs,
    endAtMs,
    path: getPinPath(pin.target),
  };
  return addStaleForm(t, countdown, departure.isLive ? pin.updatedAtMs : null);
}

/** Counts down to the next boarding, or on board to the rider's stop. */
export function describeTripCountdown(
  t: TFunction,
  { trip, progress }: TripState,
  nowMs: number,
  endAtMs: number,
): CountdownContent {
  const forecasts = forecastLegs(trip, progress);
  const current = getItemAt(forecasts, 0);
  const focus = forecasts.find(({ leg }) => leg.ride) ?? current;
  const isBoarding = focus !== current || isWaitingToBoard(focus, nowMs);
  const exactTargetMs = isBoarding ? focus.departAtMs : focus.arriveAtMs;
  const targetAtMs = exactTargetMs - (exactTargetMs % TARGET_RESOLUTION_MS);
  const time = formatClockTime(targetAtMs);
  const missed = forecasts.find(({ risk }) => risk === 'missed');
  const { ride } = focus.leg;
  const countdown = {
    badge: ride ? getName(t, ride.badge) : t('tracking.live.tripBadge'),
    badgeColorHex: ride?.colorHex ?? BRAND_COLORS.background,
    title: missed ? formatMissedRide(t, missed) : formatInstruction(t, current, nowMs),
    detail: isBoarding ? formatBoardingStop(t, getBoarding(focus)) : formatTripTitle(t, trip),
    timeText: isBoarding
      ? t('tracking.departsAt', { time })
      : t('tracking.arrivesAtStop', { time, stop: getName(t, getLastStop(focus.leg)) }),
    startAtMs: progress.legStartedAtMs,
    targetAtMs,
    endAtMs,
    path: TRACKING_PATH,
  };
  return addStaleForm(t, countdown, nowMs - (nowMs % TRIP_UPDATE_RESOLUTION_MS));
}
