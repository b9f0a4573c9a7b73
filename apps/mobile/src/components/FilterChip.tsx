import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  opensMenu?: boolean;
  icon?: LucideIcon;
}

export function FilterChip({
  label,
  onPress,
  isSelected = false,
  opensMenu,
  icon,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const textColor = isSelected ? 'primary' : 'onSurface';
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable
      role={opensMenu ? 'button' : 'checkbox'}
      aria-checked={opensMenu ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, chipColors]}>
        {icon && <Icon icon={icon} size={15} color={textColor} />}
        <AppText variant="label" color={textColor} numberOfLines={1}>
          {label}
        </AppText>
        {opensMenu && <Icon icon={ChevronDown} size={15} color={textColor} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips in a screen's toolbar; it scrolls to the screen's edges when too long. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
