/** Turns a favourite's next departures into the texts that a widget shows. */
import * as Linking from 'expo-linking';
import type { TFunction } from 'i18next';

import type { ApiClient } from '../../api/client';
import { getName } from '../../i18n/names';
import type { WidgetBoard, WidgetDeparture } from '../../services/system';
import { getTextColorOn } from '../../theme/contrast';
import { MAP_LAYER_COLORS } from '../../theme/mapColors';
import { OPERATOR_COLORS } from '../../theme/tokens';
import {
  formatClockTime,
  formatIsoDate,
  MINUTE_MS,
  toMs,
  toTaipeiMoment,
  type Instant,
} from '../../time/time';
import {
  formatHeadway as formatBusHeadway,
  getArrivalMs,
  getFollowingArrivalMs,
  getLiveArrivalMs,
} from '../bus/busStatus';
import { formatDirection, getRouteNumber } from '../bus/busText';
import { loadBusDepartures, type BusDepartures } from '../bus/favoriteDepartures';
import type { Favorite } from '../favorites/store';
import { formatHeadway as formatMetroHeadway } from '../metro/metroServices';
import { getExpectedTime } from '../rail/calls';
import { loadNextDepartures, type NextDeparture } from '../rail/nextDepartures';
import { getFavoritePath } from '../shortcuts/paths';

export type DepartureFavorite = Exclude<Favorite, { type: 'bike' }>;

interface Row {
  /** Null on a service that has only a headway. */
  timeMs: number | null;
  description: string;
  status: string;
}

const MAX_DEPARTURE_COUNT = 12;
// A headway describes the current period of the day only.
const HEADWAY_LIFETIME_MS = 30 * MINUTE_MS;

function toTrainRow(t: TFunction, departure: NextDeparture): Row {
  const { route, destination, headway, delayMin, estimatedTime } = departure;
  const toward = t('common.toward', { name: getName(t, destination) });
  const description = departure.trainNo ? `${getName(t, route)} ${toward}` : toward;
  if (headway) return { timeMs: null, description, status: formatMetroHeadway(t, headway) };
  const status = delayMin
    ? t('widgets.status.delayed', { minutes: delayMin })
    : t(estimatedTime ? 'widgets.status.estimated' : 'widgets.status.scheduled');
  return { timeMs: toMs(getExpectedTime(departure)), description, status };
}

function toBusRows(t: TFunction, arrival: BusDepartures['arrivals'][number]): Row[] {
  const { estimate } = arrival;
  const description = `${getRouteNumber(t, arrival.route)} ${formatDirection(t, arrival)}`;
  const timeMs = getArrivalMs(estimate);
  if (timeMs === null) {
    const { headway, stopStatus } = estimate;
    const isRunning = stopStatus === 'normal' || stopStatus === 'notDeparted';
    return headway && isRunning
      ? [{ timeMs, description, status: formatBusHeadway(t, headway) }]
      : [];
  }
  const isEstimated = getLiveArrivalMs(estimate) !== null || estimate.isDerived;
  const status = t(isEstimated ? 'widgets.status.estimated' : 'widgets.status.scheduled');
  return [timeMs, getFollowingArrivalMs(estimate)]
    .filter((arrivalMs) => arrivalMs !== null)
    .map((arrivalMs) => ({ timeMs: arrivalMs, description, status }));
}

/** A widget can be drawn days later, so it names a date and never says "today". */
function formatShortDate(instant: Instant): string {
  return toTaipeiMoment(instant).format('M/D');
}

/** Rows with a time, soonest first; failing those, one row with a headway. */
function toDepartures(rows: Row[], nowMs: number): WidgetDeparture[] {
  const departures = rows
    .flatMap(({ timeMs, description, status }) => {
      if (timeMs === null) return [];
      const isToday = formatIsoDate(timeMs) === formatIsoDate(nowMs);
      return {
        // A departure counts as gone when the minute that the widget shows has ended.
        expiresAtMs: timeMs - (timeMs % MINUTE_MS) + MINUTE_MS,
        time: formatClockTime(timeMs),
        description,
        status: isToday ? status : `${formatShortDate(timeMs)} ${status}`,
      };
    })
    .filter(({ expiresAtMs }) => expiresAtMs > nowMs)
    .sort((first, second) => first.expiresAtMs - second.expiresAtMs);
  const headwayRow = rows.find(({ timeMs }) => timeMs === null);
  if (departures.length > 0 || !headwayRow) return departures.slice(0, MAX_DEPARTURE_COUNT);
  const { description, status } = headwayRow;
  return [{ expiresAtMs: nowMs + HEADWAY_LIFETIME_MS, time: '--:--', description, status }];
}

function getHeading(
  t: TFunction,
  favorite: DepartureFavorite,
): Pick<WidgetBoard, 'title' | 'badge' | 'badgeColorHex'> {
  const name = getName(t, favorite);
  if (favorite.type === 'station') {
    const { operator } = favorite;
    return {
      title: name,
      badge: t(`common.operators.${operator}`),
      badgeColorHex: OPERATOR_COLORS[operator],
    };
  }
  const stop = favorite.type === 'route' && favorite.stop;
  return {
    title: stop ? getName(t, stop) : name,
    badge: favorite.type === 'route' ? name : t('widgets.bus'),
    badgeColorHex: MAP_LAYER_COLORS.bus,
  };
}

/** A favourite's board before any departure has loaded. */
export function buildEmptyBoard(t: TFunction, favorite: DepartureFavorite): WidgetBoard {
  const heading = getHeading(t, favorite);
  return {
    ...heading,
    id: favorite.id,
    // `createURL` would encode the path a second time.
    url: Linking.createURL('') + getFavoritePath(favorite),
    badgeTextColorHex: getTextColorOn(heading.badgeColorHex),
    updatedText: t('widgets.notUpdated'),
    departures: [],
  };
}

export async function loadBoard(
  t: TFunction,
  api: ApiClient,
  favorite: DepartureFavorite,
  nowMs: number,
): Promise<WidgetBoard> {
  const toBoard = (rows: Row[], updatedAt: Instant | null): WidgetBoard => ({
    ...buildEmptyBoard(t, favorite),
    departures: toDepartures(rows, nowMs),
    updatedText: t('widgets.updated', {
      date: formatShortDate(updatedAt ?? nowMs),
      time: formatClockTime(updatedAt ?? nowMs),
    }),
  });
  if (favorite.type === 'station') {
    const { departures, updatedAt } = await loadNextDepartures(api, favorite);
    return toBoard(
      departures.map((departure) => toTrainRow(t, departure)),
      updatedAt,
    );
  }
  const { stop, arrivals, updatedAt } = await loadBusDepartures(api, favorite);
  const rows = arrivals.flatMap((arrival) => toBusRows(t, arrival));
  // A route saved without a stop is timed at its first stop, which only the response names.
  return { ...toBoard(rows, updatedAt), title: getName(t, stop) };
}
