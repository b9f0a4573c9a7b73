import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { getName } from '../../i18n/names';
import { formatRange } from '../../time/format';
import { MINUTE_MS, toMs } from '../../time/time';

export type MetroService = Schemas['MetroService'];
export type MetroDeparture = Schemas['MetroDeparture'];

/** Picks some of a station's services. A loop's two directions share their destination. */
export interface ServiceFilter {
  destinationId?: string;
  direction?: string;
}

// A train stands at the platform for about this long after its countdown ends.
const DWELL_MS = 30_000;

export function getLoopDirection(
  service: MetroService,
): 'clockwise' | 'counterclockwise' | undefined {
  if (!service.isLoop) return undefined;
  return service.direction === 0 ? 'clockwise' : 'counterclockwise';
}

export function matchesFilter(service: MetroService, filter: ServiceFilter): boolean {
  const direction = getLoopDirection(service);
  return (
    service.destination.stopId === filter.destinationId &&
    (!direction || direction === filter.direction)
  );
}

export function hasDepartureLeft(departure: MetroDeparture, nowMs: number): boolean {
  const { estimatedTime, scheduledTime } = departure;
  const leftAtMs = estimatedTime ? toMs(estimatedTime) + DWELL_MS : toMs(scheduledTime) + MINUTE_MS;
  return leftAtMs <= nowMs;
}

/** A time derived from a headway is too rough to show, unless a live countdown replaces it. */
export function hasExactTime(departure: MetroDeparture): boolean {
  return departure.estimatedTime !== null || !departure.isApproximate;
}

export function isInService(
  { firstTrainTime, lastTrainTime }: MetroService,
  nowMs: number,
): boolean {
  if (!firstTrainTime || !lastTrainTime) return false;
  return toMs(firstTrainTime) <= nowMs && nowMs < toMs(lastTrainTime) + MINUTE_MS;
}

/** A late last train keeps the station open until its countdown ends. */
export function isOutsideServiceHours(board: Schemas['MetroBoard'], nowMs: number): boolean {
  return (
    board.services.length > 0 &&
    !board.services.some((service) => isInService(service, nowMs)) &&
    !board.departures.some((item) => item.estimatedTime && !hasDepartureLeft(item, nowMs))
  );
}

export function formatServiceTitle(t: TFunction, service: MetroService): string {
  const direction = getLoopDirection(service);
  return direction
    ? t('metro.loopToward', {
        direction: t(`rail.directions.${direction}`),
        name: getName(t, service.nextStation),
      })
    : t('common.toward', { name: getName(t, service.destination) });
}

export function formatHeadway(t: TFunction, headway: Schemas['MetroHeadway']): string {
  const { minMinutes, maxMinutes } = headway;
  return t('metro.headway', {
    minutes: formatRange(minMinutes, maxMinutes),
  });
}
