import {
  buildCamera,
  buildFreewayNetwork,
  toRoadPosition,
  VIADUCT_EAST_M,
} from '../../../test/freewayBuilders';
import { advanceDrive, buildDrivingIndex, INITIAL_DRIVE_STATE } from './driveState';

const STEP_M = 25;

/** Northbound fixes at 90 km/h. */
function buildFixes(startM, endM, eastM = 0, overrides = {}) {
  return Array.from({ length: (endM - startM) / STEP_M }, (_, index) => ({
    ...toRoadPosition(startM + index * STEP_M, eastM),
    accuracyM: 5,
    speedKmh: 90,
    headingDeg: 0,
    ...overrides,
  }));
}

function replayFixes(fixes, cameras = [], levelOverride = null) {
  const index = buildDrivingIndex({ cameras, network: buildFreewayNetwork() });
  let state = INITIAL_DRIVE_STATE;
  const alertedIds = fixes.flatMap((fix, second) => {
    const update = advanceDrive(state, { ...fix, timeMs: second * 1000 }, index, levelOverride);
    state = update.state;
    return update.alert?.camera.id ?? [];
  });
  return { alertedIds, ...state.levelState };
}

describe('alerts', () => {
  const camera = buildCamera(1000);

  test('a camera alerts once on an approach', () => {
    expect(replayFixes(buildFixes(0, 2000), [camera]).alertedIds).toEqual(['camera-1000']);
  });

  test('jitter across the alert distance is one approach', () => {
    const fixes = [...buildFixes(400, 550), ...buildFixes(450, 600)];

    expect(replayFixes(fixes, [camera]).alertedIds).toHaveLength(1);
  });

  test('a second approach alerts again', () => {
    const fixes = [...buildFixes(0, 2000), ...buildFixes(0, 2000)];

    expect(replayFixes(fixes, [camera]).alertedIds).toHaveLength(2);
  });

  test('speeding up inside the alert distance alerts', () => {
    const fixes = [...buildFixes(0, 800, 0, { speedKmh: 70 }), ...buildFixes(800, 825)];

    expect(replayFixes(fixes, [camera]).alertedIds).toHaveLength(1);
  });

  test('speed and heading are derived when the device reports none', () => {
    const fixes = buildFixes(0, 1000, 0, { speedKmh: null, headingDeg: null });

    expect(replayFixes(fixes, [camera]).alertedIds).toHaveLength(1);
  });

  test.each([
    [100, 1],
    [101, 0],
  ])('fixes accurate to %i m give %i alerts', (accuracyM, expectedCount) => {
    const fixes = buildFixes(0, 1000, 0, { accuracyM });

    expect(replayFixes(fixes, [camera]).alertedIds).toHaveLength(expectedCount);
  });

  test('the override replaces the matched level', () => {
    const cameras = [camera, buildCamera(1100, { level: 'elevated' })];

    const { alertedIds } = replayFixes(buildFixes(0, 2000), cameras, 'elevated');

    expect(alertedIds).toEqual(['camera-1100']);
  });
});

describe('level', () => {
  const onViaduct = (startM, endM) => buildFixes(startM, endM, VIADUCT_EAST_M);

  test.each([
    [3000, 'elevated'],
    [3500, 'surface'],
  ])('after %i m on the surface road with no ramp, it is %s', (distanceM, expectedLevel) => {
    const fixes = [...onViaduct(0, 500), ...buildFixes(500, 500 + distanceM)];

    expect(replayFixes(fixes).level).toBe(expectedLevel);
  });

  test('it changes at a ramp', () => {
    expect(replayFixes([...onViaduct(0, 8000), ...buildFixes(8000, 8500)]).level).toBe('surface');
  });

  test('it is unknown after leaving the freeway', () => {
    expect(replayFixes([...onViaduct(0, 500), ...buildFixes(500, 1000, 200)]).level).toBeNull();
  });

  test('it is unknown on a street that runs against the carriageway', () => {
    expect(replayFixes(buildFixes(0, 500, 0, { headingDeg: 180 }).reverse()).level).toBeNull();
  });

  test('a start midway between the roads is ambiguous', () => {
    expect(replayFixes(buildFixes(0, 500, VIADUCT_EAST_M / 2)).isAmbiguous).toBe(true);
  });
});
