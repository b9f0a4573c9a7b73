import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { useStacksColumns } from '../../theme/useStacksColumns';
import { isLongRouteLabel, RouteBadge, type RouteBadgeProps } from './RouteBadge';

interface Props {
  badge: RouteBadgeProps;
  title: string;
  subtitle?: string;
  countdown: ReactElement;
  /** A line under the countdown. */
  note?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A route, where it goes and when. Where space is short, the names get a line of their own. */
export function CountdownRow(props: Props): ReactElement {
  const { badge, title, subtitle, countdown, note, accessibilityLabel, onPress } = props;
  const isStacked = useStacksColumns() || isLongRouteLabel(badge.label);
  const names = (
    <View style={!isStacked && styles.fill}>
      <AppText variant="title">{title}</AppText>
      {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
    </View>
  );
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      <Row gap="md" isSpread>
        <RouteBadge {...badge} />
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
