import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { useFontScale } from '../../theme/theme';
import { formatClosure, formatCount, getCountColor, type BikeStation } from './bikeText';

const MIN_COLUMN_WIDTH = 42;
const COLUMNS = ['bikes', 'eBikes', 'docks'] as const;

/** Bikes, e-bikes and docks side by side, or why the station has none to offer. */
export function BikeCounts({
  station,
  isLarge,
}: {
  station: BikeStation;
  isLarge?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const minWidth = MIN_COLUMN_WIDTH * useFontScale();
  const closure = formatClosure(t, station);
  if (closure) return <StatusPill tone="error" label={closure} />;
  return (
    <Row gap="xs" wraps={isLarge} style={isLarge && styles.largeRow}>
      {COLUMNS.map((column) => {
        // Most stations have no e-bike, which is no cause for a warning.
        const eBikeColor = station.eBikes ? 'success' : 'onSurfaceVariant';
        return (
          <View key={column} style={[styles.column, { minWidth }]}>
            <AppText
              variant={isLarge ? 'hero' : 'header'}
              color={column === 'eBikes' ? eBikeColor : getCountColor(station[column])}
            >
              {formatCount(station[column])}
            </AppText>
            <AppText variant={isLarge ? 'secondary' : 'caption'}>{t(`bikes.${column}`)}</AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  largeRow: { alignSelf: 'stretch', justifyContent: 'space-around' },
  column: { alignItems: 'center' },
});
