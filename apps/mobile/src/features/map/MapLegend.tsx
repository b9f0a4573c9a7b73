import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MarkerGlyph } from '../../components/MapGlyphs';
import { Row } from '../../components/Row';
import { OPERATOR_COLORS, SPACING } from '../../theme/tokens';
import { describeSource } from './trains';

const SAMPLE = { lat: 0, lon: 0, icon: TrainFront, colorHex: OPERATOR_COLORS.TRA };

/** What the two shapes of a train's marker mean. */
export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card aria-hidden style={styles.card}>
      {(['reported', 'estimated'] as const).map((source) => {
        const label = describeSource(t, source);
        const variant = source === 'estimated' ? source : undefined;
        return (
          <Row key={source} gap="xs">
            <MarkerGlyph marker={{ ...SAMPLE, id: source, accessibilityLabel: label, variant }} />
            <AppText variant="captionBold">{label}</AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
