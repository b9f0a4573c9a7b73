import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { BottomBar } from '../../components/BottomBar';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isInBounds } from '../../geo/camera';
import { getName } from '../../i18n/names';
import type { MapBounds } from '../../services/map';
import { useRiderLocation } from '../location/useRiderLocation';
import { TransitMap } from '../map/TransitMap';
import { useNetworkQuery } from '../stations/queries';
import { formatPointId, type Endpoint } from './endpoint';

const PIN_SIZE = 40;
const FOCUS_RADIUS_DEGREES = 0.015;
const STATION_CLEARANCE = 40;

interface Props {
  onSelect: (endpoint: Endpoint) => void;
  onCancel: () => void;
}

/** The rider moves the map under a fixed pin. */
export function MapPointPicker({ onSelect, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const network = useNetworkQuery().data;
  const { position } = useRiderLocation();
  const [focusPositions] = useState(() =>
    position
      ? [-FOCUS_RADIUS_DEGREES, FOCUS_RADIUS_DEGREES].map((offset) => ({
          lat: position.lat + offset,
          lon: position.lon + offset,
        }))
      : [],
  );
  const [bounds, setBounds] = useState<MapBounds>();
  const center = bounds && {
    lat: (bounds.south + bounds.north) / 2,
    lon: (bounds.west + bounds.east) / 2,
  };
  const markers = network?.stations
    .filter((station) => bounds && isInBounds(station, bounds))
    .map((station) => {
      const label = getName(t, station);
      return {
        id: station.stopId,
        lat: station.lat,
        lon: station.lon,
        label,
        accessibilityLabel: label,
        clearance: STATION_CLEARANCE,
      };
    });
  const lines = useMemo(
    () =>
      network?.lines.map(({ id, geometry, colorHex }) => ({ id, coordinates: geometry, colorHex })),
    [network],
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('planner.chooseOnMap')} subtitle={t('planner.chooseOnMapHint')} />
      }
    >
      <View style={styles.fill}>
        <TransitMap
          lines={lines}
          focusPositions={focusPositions}
          markers={markers}
          onBoundsChange={setBounds}
          style={styles.fill}
        />
        <View style={styles.pin}>
          <Icon icon={MapPin} size={PIN_SIZE} color="tertiary" />
        </View>
      </View>
      <BottomBar>
        <ActionButton
          variant="secondary"
          label={t('planner.searchInstead')}
          onPress={onCancel}
          style={styles.fill}
        />
        <ActionButton
          label={t('planner.usePoint')}
          isDisabled={!center}
          onPress={() => center && onSelect({ id: formatPointId(center), nameZh: '', nameEn: '' })}
          style={styles.fill}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The pin's tip, not its middle, marks the centre.
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: -PIN_SIZE,
    pointerEvents: 'none',
  },
});
