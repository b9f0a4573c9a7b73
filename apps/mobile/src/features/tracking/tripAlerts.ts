import { MINUTE_MS } from '../../time/time';
import type { LegForecast } from './forecast';
import { getItemAt } from './trip';

export const BOARDING_LEAD_MS = 5 * MINUTE_MS;
const ARRIVAL_LEAD_MS = 3 * MINUTE_MS;
const STOP_ALERT_STOP_COUNT = 2;
// A stop alert further ahead than this is easily forgotten, so a reminder follows it.
const REMINDER_THRESHOLD_MS = 5 * MINUTE_MS;

export interface TripAlert {
  kind: 'boarding' | 'stop' | 'reminder' | 'transfer' | 'missed' | 'arrival';
  /** The leg that the alert is about; for a transfer, the ride to change to. */
  forecast: LegForecast;
  dueAtMs: number;
}

function listRideAlerts(
  forecast: LegForecast,
  nextRide: LegForecast | undefined,
  nowMs: number,
): TripAlert[] {
  const { leg, offsetMs, departAtMs, arriveAtMs, risk } = forecast;
  const alerts: TripAlert[] = [];
  if (risk === 'missed') {
    alerts.push({ kind: 'missed', forecast, dueAtMs: nowMs });
  } else if (nowMs < departAtMs && leg.ride?.hasTimetable) {
    alerts.push({ kind: 'boarding', forecast, dueAtMs: departAtMs - BOARDING_LEAD_MS });
  }
  if (forecast.status.isCancelled && risk === 'missed') return alerts;

  const alertStop = getItemAt(leg.stops, Math.max(0, leg.stops.length - 1 - STOP_ALERT_STOP_COUNT));
  const leadAtMs = Math.max(departAtMs, arriveAtMs - ARRIVAL_LEAD_MS);
  const stopAtMs = Math.max(departAtMs, Math.min(alertStop.arriveAtMs + offsetMs, leadAtMs));
  alerts.push({ kind: 'stop', forecast, dueAtMs: stopAtMs });
  if (arriveAtMs - stopAtMs > REMINDER_THRESHOLD_MS) {
    alerts.push({ kind: 'reminder', forecast, dueAtMs: leadAtMs });
  }
  if (nextRide && nextRide.risk !== 'missed') {
    alerts.push({ kind: 'transfer', forecast: nextRide, dueAtMs: leadAtMs });
  }
  return alerts;
}

/** Every alert of the remaining legs, soonest first. One that is overdue is still listed. */
export function listTripAlerts(forecasts: LegForecast[], nowMs: number): TripAlert[] {
  const rides = forecasts.filter(({ leg }) => leg.ride);
  const lastLeg = getItemAt(forecasts, -1);
  const arrival: TripAlert = { kind: 'arrival', forecast: lastLeg, dueAtMs: lastLeg.arriveAtMs };
  const isCancelled = rides.some(({ status, risk }) => status.isCancelled && risk === 'missed');
  return [
    ...rides.flatMap((ride, index) => listRideAlerts(ride, rides[index + 1], nowMs)),
    ...(isCancelled ? [] : [arrival]),
  ].sort((first, second) => first.dueAtMs - second.dueAtMs);
}
