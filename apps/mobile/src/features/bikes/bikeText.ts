import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/client';
import { joinPhrases } from '../../i18n/names';
import type { ColorRole } from '../../theme/tokens';

export type BikeStation = Schemas['BikeStation'];

const LOW_COUNT = 3;

export function formatCount(count: number | null): string {
  return count === null ? '–' : String(count);
}

export function getCountColor(count: number | null): ColorRole {
  if (count === null) return 'onSurfaceVariant';
  if (count === 0) return 'error';
  return count <= LOW_COUNT ? 'warning' : 'onSurface';
}

export function getOperatorName({ system }: BikeStation): string {
  return system === 'second' ? 'Moovo' : 'YouBike';
}

/** "Suspended" or "Closed"; undefined for a station that is not known to be out of service. */
export function formatClosure(t: TFunction, { status }: BikeStation): string | undefined {
  return status === 'suspended' || status === 'closed' ? t(`bikes.${status}`) : undefined;
}

/** The counts as a screen reader says them. */
export function formatSpokenCounts(t: TFunction, station: BikeStation): string {
  const { bikes, eBikes, docks } = station;
  return (
    formatClosure(t, station) ??
    joinPhrases(t, [
      bikes === null ? t('bikes.bikesUnknown') : t('bikes.bikeCount', { count: bikes }),
      !!eBikes && t('bikes.eBikeCount', { count: eBikes }),
      docks === null ? t('bikes.docksUnknown') : t('bikes.dockCount', { count: docks }),
    ])
  );
}
