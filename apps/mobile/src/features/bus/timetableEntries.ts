import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { joinDetails, pickText } from '../../i18n/names';
import { formatClockTime, toMs } from '../../time/time';
import { formatHeadway } from './busStatus';
import { getPatternLabel } from './busText';

/** One trip, or one period of buses at intervals. */
export interface TimetableEntry {
  serviceDate: string;
  startMs: number;
  /** The last instant at which a bus of this entry leaves the first stop. */
  lastDepartureMs: number;
  timeText: string;
  label: string;
  note: string;
}

/** In time order. Each is labelled with its pattern where there are several, and its operator. */
export function listTimetableEntries(
  t: TFunction,
  timetable: Schemas['BusTimetable'],
  directionPatterns: Schemas['BusPattern'][],
  patternId: string | undefined,
): TimetableEntry[] {
  return directionPatterns
    .filter(({ id }) => patternId === undefined || id === patternId)
    .flatMap((pattern) => {
      const formatLabel = (run: { operator: string; operatorEn: string }): string =>
        joinDetails(t, [
          directionPatterns.length > 1 && getPatternLabel(t, pattern),
          pickText(t, run.operator, run.operatorEn),
        ]);
      const trips = timetable.trips
        .filter((trip) => trip.patternId === pattern.id)
        .map((trip) => ({
          serviceDate: trip.serviceDate,
          startMs: toMs(trip.departureTime),
          lastDepartureMs: toMs(trip.departureTime),
          timeText: formatClockTime(trip.departureTime),
          label: formatLabel(trip),
          note: t(trip.isArrivalDerived ? 'bus.timetable.arrivesAbout' : 'bus.timetable.arrives', {
            time: formatClockTime(trip.arrivalTime),
          }),
        }));
      const periods = timetable.headways
        .filter((period) => period.patternId === pattern.id)
        .map((period) => ({
          serviceDate: period.serviceDate,
          startMs: toMs(period.startTime),
          lastDepartureMs: toMs(period.endTime),
          timeText: `${formatClockTime(period.startTime)}–${formatClockTime(period.endTime)}`,
          label: formatLabel(pattern),
          note: formatHeadway(t, period),
        }));
      return [...trips, ...periods];
    })
    .sort((first, second) => first.startMs - second.startMs);
}
