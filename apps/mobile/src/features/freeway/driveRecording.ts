import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../api/client';
import { measureDistanceM } from '../../geo/distance';
import { i18n, type Language } from '../../i18n/i18n';
import { getName, type Named } from '../../i18n/names';
import type { PositionFix } from '../../services/tracking';
import { formatIsoTime, toMs } from '../../time/time';
import { buildDriveRecord, limitPoints, measurePathM, type HistoryPoint } from '../history/record';
import { saveRecord } from '../history/storage';
import { getBearingDeg } from './heading';
import { buildRoadIndex, matchRoads } from './roadMatching';
import { updateDrive, useDrive, useDriveState, useDrivingData, type Drive } from './store';

// Each recorded point rewrites the stored drive, so points are far sparser than fixes.
const MIN_POINT_DISTANCE_M = 100;
const MIN_POINT_INTERVAL_MS = 10_000;
const MIN_DRIVE_DISTANCE_M = 100;

export type DriveOutcome = 'saved' | 'tooShort' | 'failed';

export function beginDrive(nowMs: number): void {
  const drive = { id: randomUUID(), startedAt: formatIsoTime(nowMs), levelOverride: null };
  useDrive.setState({ drive: { ...drive, points: [] } });
}

export function recordFix({ points }: Drive, fix: PositionFix): void {
  const lastPoint = points.at(-1);
  const isDue =
    !lastPoint ||
    (measureDistanceM(lastPoint, fix) >= MIN_POINT_DISTANCE_M &&
      fix.timeMs - toMs(lastPoint.t) >= MIN_POINT_INTERVAL_MS);
  if (isDue) updateDrive({ points: limitPoints([...points, toHistoryPoint(fix)]) });
}

export function getLastMovementMs({ points, startedAt }: Drive): number {
  return toMs(points.at(-1)?.t ?? startedAt);
}

export async function endDrive(drive: Drive, endedAtMs: number): Promise<DriveOutcome> {
  const { fix } = useDriveState.getState();
  const isFixUnrecorded = fix && fix.timeMs > getLastMovementMs(drive) && fix.timeMs <= endedAtMs;
  const points = isFixUnrecorded ? [...drive.points, toHistoryPoint(fix)] : drive.points;
  useDrive.setState({ drive: null });
  if (measurePathM(points) < MIN_DRIVE_DISTANCE_M) return 'tooShort';
  const record = buildDriveRecord({
    id: drive.id,
    title: buildTitle(points, useDrivingData.getState().network),
    startedAt: drive.startedAt,
    endedAt: formatIsoTime(endedAtMs),
    points,
  });
  return (await saveRecord(record)) ? 'saved' : 'failed';
}

function toHistoryPoint({ lat, lon, timeMs }: PositionFix): HistoryPoint {
  return { lat, lon, t: formatIsoTime(timeMs), estimated: false };
}

/** Names the carriageway that the most points lie on. */
function buildTitle(points: HistoryPoint[], network: Schemas['FreewayNetwork'] | null): Named {
  const index = buildRoadIndex(network?.shapes ?? []);
  const counts = new Map<string, { shape: Schemas['FreewayShape']; pointCount: number }>();
  points.slice(1).forEach((point, previousIndex) => {
    const matches = matchRoads(index, point, getBearingDeg(points[previousIndex] ?? point, point));
    const [nearest] = Object.values(matches).sort((a, b) => a.distanceM - b.distanceM);
    if (!nearest) return;
    const key = `${nearest.shape.roadId},${nearest.shape.direction}`;
    counts.set(key, { shape: nearest.shape, pointCount: (counts.get(key)?.pointCount ?? 0) + 1 });
  });
  const shape = [...counts.values()].sort((a, b) => b.pointCount - a.pointCount)[0]?.shape;
  const road = network?.roads.find(({ id }) => id === shape?.roadId);

  function formatTitle(language: Language): string {
    const t = i18n.getFixedT(language);
    if (!road || !shape) return t('freeway.driving.recordTitle');
    return `${getName(t, road)} ${t(`freeway.directions.${shape.direction}`, '')}`;
  }
  return { nameZh: formatTitle('zh-Hant'), nameEn: formatTitle('en') };
}
