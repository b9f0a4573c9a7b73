import type { Services } from '../../services/services';
import type { PositionFix } from '../../services/tracking';
import { saveRecord } from '../history/storage';
import { getTranslator } from '../settings/getTranslator';
import { clearAlerts, syncAlerts, useAlertBanner } from './alertDelivery';
import { forecastLegs } from './forecast';
import { listEstimatedPoints, listMeasuredPoints } from './points';
import { applyFix, applyTime, createProgress } from './progress';
import { getTripState, useActiveTrip, useTripPoints, useTripProgress } from './store';
import type { Trip } from './trip';
import { listTripAlerts } from './tripAlerts';
import { buildTripRecord } from './tripRecord';
import { toTimedAlert } from './tripText';

/** Saves the active trip, if there is one, and stops its alerts. */
export function endTrip(services: Services): void {
  const state = getTripState();
  if (!state) return;
  const { trip, progress } = state;
  const nowMs = services.clock.getNow();
  const { points } = useTripPoints.getState();
  void saveRecord(buildTripRecord(trip, progress, points, progress.endedAtMs ?? nowMs));
  clearAlerts(services, 'trip', nowMs);
  // An arrival's banner stays; any other is about a ride that the rider has given up.
  if (progress.endedAtMs === null) useAlertBanner.setState({ alert: null });
  useActiveTrip.setState({ trip: null });
  useTripProgress.setState({ progress: null });
  useTripPoints.setState({ points: [] });
}

export function startTrip(services: Services, trip: Trip): void {
  endTrip(services);
  useTripProgress.setState({ progress: createProgress(trip) });
  useActiveTrip.setState({ trip });
  updateTrip(services);
}

/** Brings the active trip's position, points and alerts up to the current time. */
export function updateTrip(services: Services, fix?: PositionFix): void {
  const state = getTripState();
  if (!state) return;
  const { trip } = state;
  const nowMs = services.clock.getNow();

  const { points } = useTripPoints.getState();
  const newPoints = listEstimatedPoints(trip, state.progress, nowMs, points.at(-1));
  // The fix goes first: after a gap it can show that a leg has not ended on time.
  const progress = applyTime(
    trip,
    fix ? applyFix(trip, state.progress, fix) : state.progress,
    nowMs,
  );
  // A fix long after the arrival, as on a relaunch, is not part of the trip.
  if (fix && fix.timeMs <= (progress.endedAtMs ?? Infinity)) {
    newPoints.push(...listMeasuredPoints(fix, newPoints.at(-1) ?? points.at(-1)));
  }
  if (newPoints.length > 0) useTripPoints.setState({ points: [...points, ...newPoints] });
  if (progress !== state.progress) useTripProgress.setState({ progress });

  const t = getTranslator();
  const forecasts = forecastLegs(trip, progress);
  const alerts = listTripAlerts(forecasts, nowMs)
    .filter(({ kind }) => progress.endedAtMs === null || kind === 'arrival')
    .map((alert) => toTimedAlert(t, trip, forecasts, alert, nowMs));
  syncAlerts(services, 'trip', alerts, nowMs);
  if (progress.endedAtMs !== null) endTrip(services);
}
