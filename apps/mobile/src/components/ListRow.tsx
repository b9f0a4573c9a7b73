import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '../i18n/names';
import { useIsLargeText } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { DashedLeader } from './DashedLeader';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A badge before the title. */
  leading?: ReactNode;
  /** The current value, at the end of a dashed leader. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  accessibilityLabel,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const valueText = value && <AppText variant="secondary">{value}</AppText>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? joinPhrases(t, [title, subtitle, value])}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color="primary" />}
      {!isStacked && leading}
      <View style={[styles.titles, (isStacked || !value) && styles.fill]}>
        {isStacked && leading}
        <AppText variant="title">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {isStacked && valueText}
      </View>
      {!isStacked && value && <DashedLeader />}
      {!isStacked && valueText}
      {trailing ?? <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  titles: { flexShrink: 1, alignItems: 'flex-start' },
  fill: { flex: 1 },
});
