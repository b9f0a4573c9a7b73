/** Plays a trip at speed: it moves the dev clock, and a simulated rider along the trip's legs. */
import { createApiClient, readData } from '../../src/api/client';
import { buildPlanTrip } from '../../src/features/tracking/buildTrip';
import { forecastLegs, locateRider } from '../../src/features/tracking/forecast';
import { getPositionAt } from '../../src/features/tracking/legPath';
import { getTripState } from '../../src/features/tracking/store';
import { getItemAt, isRailLeg } from '../../src/features/tracking/trip';
import { startTrip } from '../../src/features/tracking/tripActions';
import type { Services } from '../../src/services/services';
import { formatIsoTime } from '../../src/time/time';
import { requestControls } from './devServer';
import { emitFix } from './trackingServices';

// Xinpu to Shilin, with a change from the blue line to the red.
const SAMPLE_REQUEST = { origin: 'TRTC:BL08', destination: 'TRTC:R16', modes: 'metro' };
const STEP_MS = 10_000;
const STEP_INTERVAL_MS = 300;
const UNDERGROUND_ACCURACY_M = 500;

let replayCount = 0;

export function stopReplay(): void {
  replayCount += 1;
}

async function startSampleTrip(services: Services): Promise<void> {
  const api = createApiClient(services);
  const { plans } = await readData(api.GET('/plans', { params: { query: SAMPLE_REQUEST } }));
  await services.notifications.requestPermission();
  startTrip(services, buildPlanTrip(getItemAt(plans, 0), services.clock.getNow()));
}

/** Replays the active trip to its end; without one, it starts a sample metro trip. */
export async function replayRide(services: Services, isUnderground: boolean): Promise<void> {
  stopReplay();
  const replayNumber = replayCount;
  if (!getTripState()) await startSampleTrip(services);
  const state = getTripState();
  if (!state) return;
  const legs = forecastLegs(state.trip, state.progress);
  while (replayNumber === replayCount && getTripState()?.trip === state.trip) {
    await requestControls(services.apiUrl, {
      now: formatIsoTime(services.clock.getNow() + STEP_MS),
    });
    const nowMs = services.clock.getNow();
    const current =
      legs.find(({ arriveAtMs }) => nowMs < arriveAtMs + STEP_MS) ?? getItemAt(legs, -1);
    emitFix({
      ...getPositionAt(current.leg, locateRider(current, nowMs)),
      ...(isUnderground && isRailLeg(current.leg) && { accuracyM: UNDERGROUND_ACCURACY_M }),
    });
    await new Promise((resolve) => setTimeout(resolve, STEP_INTERVAL_MS));
  }
}
