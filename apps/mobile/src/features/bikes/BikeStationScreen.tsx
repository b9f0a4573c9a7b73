import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardSection } from '../../components/CardSection';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { Footnote } from '../../components/Footnote';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { getName, getOtherName, joinDetails } from '../../i18n/names';
import type { ScreenProps } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { DirectionsButton } from '../planner/DirectionsButton';
import { BikeCounts } from './BikeCounts';
import { BikeMap } from './BikeMap';
import { BikeStationRow } from './BikeStationRow';
import { formatClosure, formatSpokenCounts, getOperatorName, type BikeStation } from './bikeText';
import { useBikeStationQuery } from './queries';

export function BikeStationScreen({ route }: ScreenProps<'BikeStation'>): ReactElement {
  const { t } = useTranslation();
  const query = useBikeStationQuery(route.params.stationId);
  return (
    <Screen
      header={query.data ? <StationHeader station={query.data} /> : <ScreenHeader title="" />}
      toolbar={<DataStatusBanner query={query} />}
    >
      <QueryContent query={query}>
        {(station) => (
          <ScrollContent onRefresh={query.refresh}>
            <Card accessible aria-label={formatSpokenCounts(t, station)} style={styles.counts}>
              <BikeCounts station={station} isLarge />
              {formatClosure(t, station) && (
                <AppText variant="secondary">{t('bikes.closureHint')}</AppText>
              )}
            </Card>
            <BikeMap stations={[station, ...station.neighbors]} selectedId={station.id} />
            <CardSection title={t('bikes.neighbors')}>
              {station.neighbors.map((neighbor) => (
                <BikeStationRow key={neighbor.id} station={neighbor} />
              ))}
            </CardSection>
            <Footnote text={t('common.disclaimer')} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

function StationHeader({ station }: { station: BikeStation }): ReactElement {
  const { t } = useTranslation();
  const { id, lat, lon, nameZh, nameEn } = station;
  return (
    <ScreenHeader
      title={getName(t, station)}
      subtitle={joinDetails(t, [getOperatorName(station), getOtherName(t, station)])}
    >
      <DirectionsButton endpoint={{ id: `${lat},${lon}`, nameZh, nameEn }} />
      <FavoriteButton target={{ type: 'bike', refId: id, nameZh, nameEn }} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
