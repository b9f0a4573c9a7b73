import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import BusFront from 'lucide-react-native/icons/bus-front';
import List from 'lucide-react-native/icons/list';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipRow, FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SPACING } from '../../theme/tokens';
import { toggleLayer, useMapLayers } from './layerStore';
import { MapButtons } from './MapButtons';

const LAYERS = [
  { layer: 'trains', icon: TrainFront },
  { layer: 'bus', icon: Bus },
  { layer: 'coach', icon: BusFront },
  { layer: 'bike', icon: Bike },
] as const;

interface Props {
  onOpenStationList: () => void;
  /** Banners under the chips. */
  children: ReactNode;
}

/** The layer chips and the station list's button, which never scrolls out of view. */
export function MapToolbar({ onOpenStationList, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const layers = useMapLayers();
  return (
    <View style={[styles.toolbar, { top: top + SPACING.sm, left, right }]}>
      <Row gap="xs" style={styles.row}>
        <View style={styles.chips}>
          <ChipRow>
            {LAYERS.map(({ layer, icon }) => (
              <FilterChip
                key={layer}
                icon={icon}
                label={t(`map.layers.${layer}`)}
                isSelected={layers[layer]}
                onPress={() => toggleLayer(layer)}
              />
            ))}
          </ChipRow>
        </View>
        <MapButtons>
          <IconButton icon={List} label={t('stations.title')} onPress={onOpenStationList} />
        </MapButtons>
      </Row>
      <View style={styles.banners}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', gap: SPACING.sm, pointerEvents: 'box-none' },
  row: { paddingRight: SPACING.md },
  chips: { flex: 1, paddingHorizontal: SPACING.lg },
  banners: { paddingHorizontal: SPACING.md, gap: SPACING.xs, pointerEvents: 'box-none' },
});
