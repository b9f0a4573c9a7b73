import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import type { Position } from '../../services/location';
import { getBearingDeg, getHeadingDifferenceDeg } from './heading';
import type { RoadLevel } from './roadMatching';

export const ALERT_DISTANCE_M = 500;
const HEADING_TOLERANCE_DEG = 30;
// A camera is ahead within this angle of the course; one beside the road is on another street.
const AHEAD_TOLERANCE_DEG = 45;
const SPEED_MARGIN_KMH = 10;
// A camera this near a carriageway's centre line can be on its shoulder.
const MAX_SHOULDER_DISTANCE_M = 20;

export type SpeedCamera = Schemas['SpeedCamera'];

export interface Driver extends Position {
  headingDeg: number;
  level: RoadLevel | null;
  /** From the matched carriageway; null off the freeways. */
  freewayDistanceM: number | null;
}

export interface CameraApproach {
  camera: SpeedCamera;
  distanceM: number;
}

/** The cameras that apply to `driver` within the alert distance, nearest first. */
export function listApproaches(cameras: readonly SpeedCamera[], driver: Driver): CameraApproach[] {
  return cameras
    .map((camera) => ({ camera, distanceM: measureDistanceM(driver, camera) }))
    .filter(
      ({ camera, distanceM }) =>
        distanceM <= ALERT_DISTANCE_M &&
        isAhead(camera, driver) &&
        matchesHeading(camera, driver) &&
        matchesLevel(camera, driver) &&
        !isBesideDrivenFreeway(camera, driver),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function isAboveAlertSpeed(camera: SpeedCamera, speedKmh: number | null): boolean {
  return speedKmh !== null && speedKmh > camera.limitKmh - SPEED_MARGIN_KMH;
}

/** Null for `unknown`, and for a level from a newer server. */
export function getCameraLevel({ level }: SpeedCamera): RoadLevel | null {
  return level === 'elevated' || level === 'surface' ? level : null;
}

function isAhead(camera: SpeedCamera, driver: Driver): boolean {
  const bearingDeg = getBearingDeg(driver, camera);
  return getHeadingDifferenceDeg(bearingDeg, driver.headingDeg) <= AHEAD_TOLERANCE_DEG;
}

function matchesHeading({ heading }: SpeedCamera, { headingDeg }: Driver): boolean {
  return heading === null || getHeadingDifferenceDeg(heading, headingDeg) <= HEADING_TOLERANCE_DEG;
}

function matchesLevel(camera: SpeedCamera, { level }: Driver): boolean {
  const cameraLevel = getCameraLevel(camera);
  return cameraLevel === null || level === null || cameraLevel === level;
}

/** Whether the driver is nearer to a freeway than to the street beside it that has the camera. */
function isBesideDrivenFreeway(camera: SpeedCamera, { freewayDistanceM }: Driver): boolean {
  return (
    freewayDistanceM !== null &&
    camera.freewayDistanceM > MAX_SHOULDER_DISTANCE_M &&
    freewayDistanceM < camera.freewayDistanceM / 2
  );
}
