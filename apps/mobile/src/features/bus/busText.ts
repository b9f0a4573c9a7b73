import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { joinDetails, pickText } from '../../i18n/names';

export type BusRouteSummary = Schemas['BusRouteSummary'];

export function getRouteNumber(t: TFunction, route: BusRouteSummary): string {
  return pickText(t, route.number, route.numberEn);
}

export function getCityName(
  t: TFunction,
  { cityZh, cityEn }: Pick<BusRouteSummary, 'cityZh' | 'cityEn'>,
): string {
  return pickText(t, cityZh, cityEn);
}

export function getPatternLabel(t: TFunction, pattern: Schemas['BusPattern']): string {
  return pickText(t, pattern.label, pattern.labelEn);
}

export function formatEndpoints(t: TFunction, route: BusRouteSummary): string {
  // A loop starts and ends at one stop.
  const joinNames = (names: string[]): string => [...new Set(names)].join(' – ');
  return pickText(t, joinNames(route.endpoints), joinNames(route.endpointsEn));
}

/** "To Banqiao", or "Loop". */
export function formatDirection(
  t: TFunction,
  direction: Pick<Schemas['BusDirection'], 'isLoop' | 'destinationZh' | 'destinationEn'>,
): string {
  const name = pickText(t, direction.destinationZh, direction.destinationEn);
  return direction.isLoop ? t('bus.loop') : t('common.toward', { name });
}

/** Tells apart the stops on the two sides of a road, which share a name. */
export function formatStopLocation(t: TFunction, stop: Schemas['BusStopSummary']): string {
  const heading = stop.heading && t(`bus.headings.${stop.heading}`, { defaultValue: '' });
  return joinDetails(t, [getCityName(t, stop), heading]);
}
