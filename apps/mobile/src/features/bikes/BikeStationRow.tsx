import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { useStacksColumns } from '../../theme/useStacksColumns';
import { BikeCounts } from './BikeCounts';
import { formatSpokenCounts, getOperatorName } from './bikeText';

export function BikeStationRow({
  station,
}: {
  station: Schemas['NearbyBikeStation'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isStacked = useStacksColumns();
  const name = getName(t, station);
  const distance = formatDistance(t, station.distanceM);
  return (
    <Touchable
      aria-label={joinPhrases(t, [name, formatSpokenCounts(t, station), distance])}
      onPress={() => navigation.push('BikeStation', { stationId: station.id })}
      style={[styles.row, !isStacked && styles.sideBySide]}
    >
      <View style={!isStacked && styles.fill}>
        <AppText variant="title">{name}</AppText>
        <AppText variant="caption">{joinDetails(t, [getOperatorName(station), distance])}</AppText>
      </View>
      <BikeCounts station={station} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
