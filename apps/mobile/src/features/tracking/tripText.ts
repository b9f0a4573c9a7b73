import type { TFunction } from 'i18next';

import { getName, joinDetails, type Named } from '../../i18n/names';
import type { NotificationText } from '../../services/tracking';
import { formatClockTime, formatIsoTime, MINUTE_MS } from '../../time/time';
import type { TimedAlert } from './alertDelivery';
import { countStopsLeft, findReplanStart, type LegForecast } from './forecast';
import { getDestination, getFirstStop, getItemAt, getLastStop, type Trip } from './trip';
import type { TripAlert } from './tripAlerts';

export const TRACKING_PATH = 'tracking';

export interface Boarding {
  badge: Named;
  headsign: Named;
  stop: Named;
  platform: string | null;
  departAtMs: number;
}

export function getRoundedMinutes(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / MINUTE_MS));
}

export function formatBoardingStop(
  t: TFunction,
  { stop, platform }: Pick<Boarding, 'stop' | 'platform'>,
): string {
  return joinDetails(t, [getName(t, stop), platform && t('tracking.platform', { platform })]);
}

function formatDeparture(t: TFunction, boarding: Boarding): string {
  return t('tracking.alerts.departure', {
    headsign: getName(t, boarding.headsign),
    time: formatClockTime(boarding.departAtMs),
    stop: formatBoardingStop(t, boarding),
  });
}

export function describeBoardingAlert(
  t: TFunction,
  boarding: Boarding,
  shownAtMs: number,
): NotificationText {
  const minutes = getRoundedMinutes(boarding.departAtMs - shownAtMs);
  return {
    title: t('tracking.alerts.boarding', { name: getName(t, boarding.badge), minutes }),
    body: formatDeparture(t, boarding),
  };
}

export function getBoarding({ leg, status, departAtMs }: LegForecast): Boarding {
  const stop = getFirstStop(leg);
  const { badge, headsign } = leg.ride ?? { badge: stop, headsign: getLastStop(leg) };
  return { badge, headsign, stop, platform: status.platform, departAtMs };
}

function formatStopsLeft(t: TFunction, stopCount: number): string {
  return stopCount > 1 ? t('tracking.getOffIn', { stopCount }) : t('tracking.getOffNext');
}

export function formatMissedRide(t: TFunction, forecast: LegForecast): string {
  const name = getName(t, getBoarding(forecast).badge);
  return t(`tracking.alerts.${forecast.status.isCancelled ? 'cancelled' : 'missed'}`, { name });
}

function describeAlert(t: TFunction, alert: TripAlert, shownAtMs: number): NotificationText {
  const { forecast } = alert;
  const boarding = getBoarding(forecast);
  const stop = getName(t, getLastStop(forecast.leg));
  switch (alert.kind) {
    case 'boarding':
      return describeBoardingAlert(t, boarding, shownAtMs);
    case 'stop':
    case 'reminder':
      return {
        title: formatStopsLeft(t, countStopsLeft(forecast, shownAtMs)),
        body: t('tracking.alerts.stop', {
          stop,
          minutes: getRoundedMinutes(forecast.arriveAtMs - shownAtMs),
        }),
      };
    case 'transfer':
      return {
        title: t('tracking.alerts.transfer', { name: getName(t, boarding.badge) }),
        body: formatDeparture(t, boarding),
      };
    case 'missed':
      return { title: formatMissedRide(t, forecast), body: t('tracking.alerts.replan') };
    case 'arrival':
      return { title: t('tracking.alerts.arrival', { stop }), body: t('tracking.alerts.farewell') };
  }
}

export function getReplanRequest(
  trip: Trip,
  forecasts: LegForecast[],
  nowMs: number,
): { origin: string; destination: string; departAt: string } {
  const { stopId, atMs } = findReplanStart(getItemAt(forecasts, 0), nowMs);
  return { origin: stopId, destination: trip.destinationId, departAt: formatIsoTime(atMs) };
}

export function toTimedAlert(
  t: TFunction,
  trip: Trip,
  forecasts: LegForecast[],
  alert: TripAlert,
  nowMs: number,
): TimedAlert {
  return {
    ...describeAlert(t, alert, Math.max(alert.dueAtMs, nowMs)),
    id: `${trip.id}:${alert.forecast.legIndex}:${alert.kind}`,
    dueAtMs: alert.dueAtMs,
    path:
      alert.kind === 'missed'
        ? `plan?${new URLSearchParams(getReplanRequest(trip, forecasts, nowMs))}`
        : TRACKING_PATH,
  };
}

export function formatTripTitle(t: TFunction, trip: Trip): string {
  return t('common.toward', { name: getName(t, getDestination(trip)) });
}

/** What the rider should do now, in one line. */
export function formatInstruction(t: TFunction, current: LegForecast, nowMs: number): string {
  const { leg, departAtMs } = current;
  if (!leg.ride) {
    const key = leg.mode === 'scooter' || leg.mode === 'car' ? leg.mode : 'walk';
    return t(`tracking.goTo.${key}`, { stop: getName(t, getLastStop(leg)) });
  }
  if (isWaitingToBoard(current, nowMs)) {
    return t('tracking.boardAt', {
      stop: getName(t, getFirstStop(leg)),
      time: formatClockTime(departAtMs),
    });
  }
  const stopCount = countStopsLeft(current, nowMs);
  return stopCount === 0 ? t('tracking.getOffNow') : formatStopsLeft(t, stopCount);
}

export function isWaitingToBoard({ leg, departAtMs }: LegForecast, nowMs: number): boolean {
  return !!leg.ride?.hasTimetable && nowMs < departAtMs;
}
