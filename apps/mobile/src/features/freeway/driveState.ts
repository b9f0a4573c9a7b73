/** Driving mode as a pure function of the previous state and one position fix. */
import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import type { Position } from '../../services/location';
import type { PositionFix } from '../../services/tracking';
import {
  ALERT_DISTANCE_M,
  isAboveAlertSpeed,
  listApproaches,
  type CameraApproach,
  type SpeedCamera,
} from './cameraRules';
import { buildGridIndex, type GridIndex } from './gridIndex';
import { completeMotion } from './motion';
import { INITIAL_LEVEL_STATE, updateLevel, type LevelState } from './roadLevel';
import { buildRoadIndex, matchRoads, type RoadIndex, type RoadLevel } from './roadMatching';

const MAX_ACCURACY_M = 100;
// A ramp is about a kilometre long, and is located only by its kilometre marker.
const RAMP_RADIUS_M = 1500;
// Beyond the alert distance, so that GPS jitter at its edge does not start a new approach.
const APPROACH_END_DISTANCE_M = 700;

export interface DrivingData {
  cameras: SpeedCamera[];
  network: Schemas['FreewayNetwork'] | null;
}

export interface DrivingIndex {
  cameras: GridIndex<SpeedCamera>;
  roads: RoadIndex;
  ramps: Position[];
}

export interface DriveState {
  fix: PositionFix | null;
  levelState: LevelState;
  /** The segment that the driver is on. */
  shape: Schemas['FreewayShape'] | null;
  /** The nearest camera that applies, at any speed. */
  approach: CameraApproach | null;
  /** The cameras that have alerted on their current approach. */
  alertedCameras: SpeedCamera[];
}

export const INITIAL_DRIVE_STATE: DriveState = {
  fix: null,
  levelState: INITIAL_LEVEL_STATE,
  shape: null,
  approach: null,
  alertedCameras: [],
};

export function buildDrivingIndex({ cameras, network }: DrivingData): DrivingIndex {
  return {
    cameras: buildGridIndex(cameras, (camera) => [camera], ALERT_DISTANCE_M),
    roads: buildRoadIndex(network?.shapes ?? []),
    ramps: network?.ramps ?? [],
  };
}

export function advanceDrive(
  state: DriveState,
  reportedFix: PositionFix,
  index: DrivingIndex,
  levelOverride: RoadLevel | null,
): { state: DriveState; alert?: CameraApproach } {
  if ((reportedFix.accuracyM ?? 0) > MAX_ACCURACY_M) return { state };
  const fix = completeMotion(reportedFix, state.fix);
  const { headingDeg } = fix;
  if (headingDeg === null) return { state: { ...state, fix, approach: null } };

  const matches = matchRoads(index.roads, fix, headingDeg);
  const levelState = updateLevel(state.levelState, {
    matches,
    accuracyM: fix.accuracyM,
    drivenM: measureDistanceM(state.fix ?? fix, fix),
    isAtRamp: index.ramps.some((ramp) => measureDistanceM(ramp, fix) <= RAMP_RADIUS_M),
  });
  const level = levelOverride ?? levelState.level;
  const match = level ? matches[level] : undefined;
  const driver = { ...fix, headingDeg, level, freewayDistanceM: match?.distanceM ?? null };
  const approaches = listApproaches(index.cameras(fix), driver);
  const alertedCameras = state.alertedCameras.filter(
    (camera) => measureDistanceM(fix, camera) <= APPROACH_END_DISTANCE_M,
  );
  const alert = approaches.find(
    ({ camera }) =>
      isAboveAlertSpeed(camera, fix.speedKmh) && !alertedCameras.some(({ id }) => id === camera.id),
  );
  return {
    alert,
    state: {
      fix,
      levelState,
      shape: match?.shape ?? null,
      approach: approaches[0] ?? null,
      alertedCameras: alert ? [...alertedCameras, alert.camera] : alertedCameras,
    },
  };
}
