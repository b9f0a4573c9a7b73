import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

interface Props {
  badge: ReactElement;
  title: string;
  subtitle?: string;
  countdown: ReactElement;
  /** A line under the countdown. */
  note?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A route, where it goes and when. At large text sizes the names get a line of their own. */
export function CountdownRow(props: Props): ReactElement {
  const { badge, title, subtitle, countdown, note, accessibilityLabel, onPress } = props;
  const isStacked = useIsLargeText();
  const names = (
    <View style={!isStacked && styles.fill}>
      <AppText variant="title">{title}</AppText>
      {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
    </View>
  );
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <Row gap="md" isSpread>
        {badge}
        {!isStacked && names}
        <View style={[styles.times, !isStacked && styles.timesColumn]}>
          {countdown}
          {note && <AppText variant="caption">{note}</AppText>}
        </View>
      </Row>
      {isStacked && names}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  times: { flexShrink: 1, alignItems: 'flex-end' },
  timesColumn: { maxWidth: '40%' },
});
