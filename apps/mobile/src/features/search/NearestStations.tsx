import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSection } from '../../components/CardSection';
import { measureDistanceM } from '../../geo/distance';
import { LocationPrompt } from '../location/LocationPrompt';
import { useRiderLocation } from '../location/useRiderLocation';
import { isPrimaryStop } from '../stations/primaryStop';
import { useNetworkQuery } from '../stations/queries';
import { StationRow, type StationSummary } from '../stations/StationRow';

const NEAREST_COUNT = 4;

export function NearestStations({
  onSelect,
}: {
  onSelect: (station: StationSummary) => void;
}): ReactElement {
  const { t } = useTranslation();
  const location = useRiderLocation();
  const { position } = location;
  const stations = useNetworkQuery().data?.stations ?? [];
  if (!position) return <LocationPrompt location={location} />;
  const nearest = stations
    .filter(isPrimaryStop)
    .map((station) => ({ station, distanceM: measureDistanceM(position, station) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, NEAREST_COUNT);
  return (
    <CardSection title={t('search.nearest')}>
      {nearest.map(({ station, distanceM }) => (
        <StationRow
          key={station.stopId}
          station={station}
          distanceM={distanceM}
          onPress={() => onSelect(station)}
        />
      ))}
    </CardSection>
  );
}
