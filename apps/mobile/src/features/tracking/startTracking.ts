import { createApiClient } from '../../api/client';
import type { Services } from '../../services/services';
import { startLiveMode } from '../liveMode/startLiveMode';
import { getTranslator } from '../settings/getTranslator';
import { applyRideStatus } from './progress';
import { listRidesToPoll, loadRideStatus } from './rideFeeds';
import { runWhilePresent } from './runWhilePresent';
import { getTripState, useActiveTrip, useTripProgress } from './store';
import type { Trip } from './trip';
import { updateTrip } from './tripActions';
import { formatTripTitle } from './tripText';

const POLL_INTERVAL_MS = 60_000;

/** A failed request changes nothing: the trip goes on by its last known delay. */
function pollRides(services: Services, trip: Trip): void {
  const { progress } = useTripProgress.getState();
  if (!progress) return;
  for (const ride of listRidesToPoll(trip, progress, services.clock.getNow())) {
    loadRideStatus(createApiClient(services), ride).then(
      (status) => {
        const state = getTripState();
        if (state?.trip !== trip) return;
        useTripProgress.setState({
          progress: applyRideStatus(state.progress, ride.legIndex, status, services.clock.getNow()),
        });
        updateTrip(services);
      },
      () => undefined,
    );
  }
}

function followTrip(services: Services, trip: Trip): () => void {
  const { clock, positionStream } = services;
  const t = getTranslator();
  let polledAtMs = -Infinity;
  const pollIfDue = (): void => {
    if (Math.abs(clock.getNow() - polledAtMs) < POLL_INTERVAL_MS) return;
    polledAtMs = clock.getNow();
    pollRides(services, trip);
  };
  // Android stops timers in the background, so a fix does all that a tick does.
  const notice = { title: formatTripTitle(t, trip), body: t('tracking.notice') };
  const stopFixes = positionStream.subscribe(notice, (fix) => {
    updateTrip(services, fix);
    pollIfDue();
  });
  const stopTicks = clock.subscribe(() => {
    updateTrip(services);
    pollIfDue();
  });
  return () => {
    stopFixes();
    stopTicks();
  };
}

/** Follows the active trip, whether it is new or was restored, and runs Live Mode. */
export function startTracking(services: Services): () => void {
  const stopFollowing = runWhilePresent(
    useActiveTrip,
    ({ trip }) => trip,
    (trip) => followTrip(services, trip),
  );
  const stopLiveMode = startLiveMode(services);
  return () => {
    stopFollowing();
    stopLiveMode();
  };
}
