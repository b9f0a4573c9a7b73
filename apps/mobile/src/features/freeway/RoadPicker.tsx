import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { MenuChip } from '../../components/MenuChip';
import { Row } from '../../components/Row';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { getName } from '../../i18n/names';
import { useFontScale } from '../../theme/theme';
import { useRoadChoice } from './store';
import type { Carriageway } from './useCarriageway';

const MIN_TABS_WIDTH = 130;

interface Props {
  roads: Schemas['FreewayRoad'][];
  carriageway: Carriageway;
}

export function RoadPicker({ roads, carriageway }: Props): ReactElement {
  const { t } = useTranslation();
  const flexBasis = MIN_TABS_WIDTH * useFontScale();
  return (
    <Row wraps>
      <MenuChip
        title={t('freeway.road')}
        options={roads.map((road) => ({ value: road.id, label: getName(t, road) }))}
        value={carriageway.road.id}
        onChange={(roadId) => useRoadChoice.setState({ roadId })}
      />
      <View style={[styles.tabs, { flexBasis }]}>
        <SegmentedTabs
          options={carriageway.directions.map((value) => ({
            value,
            label: t(`freeway.directions.${value}`, value),
          }))}
          value={carriageway.direction}
          onChange={(direction) => useRoadChoice.setState({ direction })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ tabs: { flexGrow: 1, flexShrink: 1 } });
