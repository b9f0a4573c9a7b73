import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { measureDistanceM } from '../../geo/distance';
import { LocationPrompt } from '../location/LocationPrompt';
import { useRiderLocation } from '../location/useRiderLocation';
import { useNetworkQuery } from '../stations/queries';
import { StationRow, type StationSummary } from '../stations/StationRow';
import { clearRecentSearches, useRecentSearches } from './recentSearches';

const NEAREST_COUNT = 4;

/** What a search offers before anything is typed. */
export function StationSuggestions({
  onSelect,
}: {
  onSelect: (station: StationSummary) => void;
}): ReactElement {
  const { t } = useTranslation();
  const recentStations = useRecentSearches((state) => state.stations);
  const location = useRiderLocation();
  const { position } = location;
  const stations = useNetworkQuery().data?.stations ?? [];
  const nearest = position
    ? stations
        .map((station) => ({ station, distanceM: measureDistanceM(position, station) }))
        .sort((first, second) => first.distanceM - second.distanceM)
        .slice(0, NEAREST_COUNT)
    : [];
  return (
    <ScrollContent>
      {recentStations.length > 0 && (
        <>
          <SectionHeader
            title={t('search.recent')}
            action={{ label: t('common.clear'), onPress: clearRecentSearches }}
          />
          <Card isDivided>
            {recentStations.map((station) => (
              <StationRow
                key={station.stopId}
                station={station}
                onPress={() => onSelect(station)}
              />
            ))}
          </Card>
        </>
      )}
      {nearest.length > 0 && (
        <>
          <SectionHeader title={t('search.nearest')} />
          <Card isDivided>
            {nearest.map(({ station, distanceM }) => (
              <StationRow
                key={station.stopId}
                station={station}
                distanceM={distanceM}
                onPress={() => onSelect(station)}
              />
            ))}
          </Card>
        </>
      )}
      <LocationPrompt location={location} />
    </ScrollContent>
  );
}
