import { formatIsoTime } from '../../time/time';
import type { HistoryPoint, HistoryRecord, StationTime } from '../history/record';
import { forecastLegs, locateRider } from './forecast';
import { getTravelledShare } from './legPath';
import { getStopKey, type Progress } from './progress';
import { getDestination, getFirstStop, getItemAt, type Trip } from './trip';

function listStationTimes(trip: Trip, progress: Progress): StationTime[] {
  return trip.legs.flatMap(({ ride, stops }, legIndex) => {
    if (!ride) return [];
    return stops.map(({ stopId, nameZh, nameEn, arriveAtMs, departAtMs }, stopIndex) => {
      const measuredMs = progress.measuredTimesMs[getStopKey(legIndex, stopIndex)];
      const plannedMs = stopIndex === 0 ? departAtMs : arriveAtMs;
      return {
        stationId: stopId,
        nameZh,
        nameEn,
        colorHex: ride.colorHex,
        isBoarding: stopIndex === 0,
        planned: ride.hasTimetable ? formatIsoTime(plannedMs) : null,
        actual: measuredMs === undefined ? null : formatIsoTime(measuredMs),
      };
    });
  });
}

/** A trip that is ended early counts only the distance covered. */
function sumDistances(trip: Trip, progress: Progress, atMs: number): HistoryRecord['distancesM'] {
  const current = getItemAt(forecastLegs(trip, progress), 0);
  const currentShare = getTravelledShare(current.leg, locateRider(current, atMs));
  const distancesM: HistoryRecord['distancesM'] = {};
  for (const leg of trip.legs.slice(0, progress.legIndex + 1)) {
    const distanceM = leg.distanceM * (leg === current.leg ? currentShare : 1);
    distancesM[leg.mode] = (distancesM[leg.mode] ?? 0) + Math.round(distanceM);
  }
  return distancesM;
}

export function buildTripRecord(
  trip: Trip,
  progress: Progress,
  points: HistoryPoint[],
  endedAtMs: number,
): HistoryRecord {
  const [origin, destination] = [getFirstStop(getItemAt(trip.legs, 0)), getDestination(trip)];
  return {
    id: trip.id,
    kind: trip.planId ? 'trip' : 'ride',
    planId: trip.planId,
    title: {
      nameZh: `${origin.nameZh} → ${destination.nameZh}`,
      nameEn: `${origin.nameEn || origin.nameZh} → ${destination.nameEn || destination.nameZh}`,
    },
    startedAt: formatIsoTime(trip.startedAtMs),
    endedAt: formatIsoTime(endedAtMs),
    points,
    stationTimes: listStationTimes(trip, progress),
    plannedPaths: trip.legs.map(({ stops }) => stops.flatMap(({ path }) => path)),
    distancesM: sumDistances(trip, progress, endedAtMs),
  };
}
