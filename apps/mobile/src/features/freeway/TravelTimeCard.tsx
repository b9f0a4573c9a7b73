import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MenuChip } from '../../components/MenuChip';
import { Row } from '../../components/Row';
import { formatDistance } from '../../geo/distance';
import { CONGESTION_COLORS } from '../../theme/roadColors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatDuration } from '../../time/format';
import { estimateTravelTime, getCongestion, sumLengthKm, type Segment } from './traffic';

/** The time between two interchanges, which start as the ends of the road. */
export function TravelTimeCard({ segments }: { segments: Segment[] }): ReactElement {
  const { t } = useTranslation();
  const [firstIndex, setFirstIndex] = useState(0);
  const [chosenLastIndex, setLastIndex] = useState(segments.length - 1);
  const lastIndex = Math.max(firstIndex, chosenLastIndex);
  const range = segments.slice(firstIndex, lastIndex + 1);
  const travelTime = estimateTravelTime(range);
  const isKnown = travelTime.status === 'known';
  return (
    <Card style={styles.card}>
      <Row wraps>
        <MenuChip
          title={t('freeway.travelTime.from')}
          options={segments.map(({ startName }, value) => ({ value, label: startName }))}
          value={firstIndex}
          onChange={setFirstIndex}
        />
        <Icon icon={ArrowRight} size={16} color="onSurfaceVariant" />
        <MenuChip
          title={t('freeway.travelTime.to')}
          options={segments
            .map(({ endName }, value) => ({ value, label: endName }))
            .slice(firstIndex)}
          value={lastIndex}
          onChange={setLastIndex}
        />
      </Row>
      <Row isSpread wraps style={styles.summary}>
        <AppText variant={isKnown ? 'screenTitle' : 'title'}>
          {isKnown
            ? formatDuration(t, travelTime.durationMin)
            : t(`freeway.travelTime.${travelTime.status}`)}
        </AppText>
        <AppText variant="secondary">{formatDistance(t, sumLengthKm(range) * 1000)}</AppText>
      </Row>
      <View aria-hidden style={styles.bar}>
        {range.map((segment) => (
          <View
            key={segment.id}
            style={{
              flex: sumLengthKm([segment]),
              backgroundColor: CONGESTION_COLORS[getCongestion(segment)],
            }}
          />
        ))}
      </View>
      {isKnown && travelTime.estimatedCount > 0 && (
        <AppText variant="caption">
          {t('freeway.travelTime.estimated', { total: travelTime.estimatedCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 14, paddingTop: SPACING.sm, marginBottom: SPACING.md },
  summary: { alignItems: 'baseline' },
  bar: {
    flexDirection: 'row',
    height: 8,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
