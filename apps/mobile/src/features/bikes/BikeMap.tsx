import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { getName, joinPhrases } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import type { Position } from '../../services/location';
import type { MapMarker } from '../../services/map';
import { useAppTheme } from '../../theme/theme';
import { TransitMap } from '../map/TransitMap';
import { formatSpokenCounts, getCountColor, type BikeStation } from './bikeText';

const FOCUSED_STATION_COUNT = 4;

interface Props {
  /** Nearest first; the view fits the first few. */
  stations: BikeStation[];
  selectedId?: string;
  riderPosition?: Position;
}

/** Each marker shows how many bikes its station has. */
export function BikeMap({ stations, selectedId, riderPosition }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();

  function createMarker(station: BikeStation): MapMarker {
    const { id, lat, lon, bikes } = station;
    const countColor = getCountColor(bikes);
    return {
      id,
      lat,
      lon,
      ...(bikes === null ? { icon: Bike } : { text: String(bikes) }),
      colorHex: colors[countColor === 'onSurface' ? 'success' : countColor],
      accessibilityLabel: joinPhrases(t, [getName(t, station), formatSpokenCounts(t, station)]),
      isSelected: id === selectedId,
      onPress:
        id === selectedId ? undefined : () => navigation.push('BikeStation', { stationId: id }),
    };
  }

  const markers = stations.map(createMarker);
  if (riderPosition) {
    markers.push({
      ...riderPosition,
      id: 'rider',
      isSelected: true,
      accessibilityLabel: t('map.yourLocation'),
    });
  }
  return (
    <Card style={styles.frame}>
      <TransitMap
        markers={markers}
        focusPositions={stations
          .slice(0, FOCUSED_STATION_COUNT)
          .map(({ lat, lon }) => ({ lat, lon }))}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ frame: { height: 220 }, map: { flex: 1 } });
