import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../../theme/theme';
import { TransitMap } from '../map/TransitMap';
import { formatLegStop } from './planText';
import type { Plan } from './queries';

export function PlanMap({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const lines = useMemo(
    () =>
      plan.legs.map(({ geometry, ride }, index) => ({
        id: String(index),
        coordinates: geometry,
        colorHex: ride?.route.colorHex ?? colors.onSurfaceVariant,
        width: ride ? 5 : 3,
        isDashed: !ride,
      })),
    [plan, colors],
  );
  const focusPositions = useMemo(() => plan.legs.flatMap((leg) => leg.stops), [plan]);
  const stops = [plan.legs[0]?.stops[0], ...plan.legs.map((leg) => leg.stops.at(-1))];
  const markers = stops.flatMap((stop, index) => {
    const label = formatLegStop(t, stop, index === 0 ? 'start' : 'end');
    return stop
      ? [{ id: String(index), lat: stop.lat, lon: stop.lon, label, accessibilityLabel: label }]
      : [];
  });
  return (
    <TransitMap
      lines={lines}
      markers={markers}
      focusPositions={focusPositions}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
