import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { text: 'onSurface', background: 'surface', border: 'outlineVariant' },
  destructive: { text: 'error', background: 'surface', border: 'outlineVariant' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps at large text sizes. */
export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  style,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const { text, background, border } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color={text} />}
      <AppText variant="title" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.45 },
  label: { textAlign: 'center' },
});
