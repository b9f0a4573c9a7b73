import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING, TONES, TOUCH_TARGET, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  text: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, text, tone, action }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { text: color, background } = TONES[tone];
  return (
    <Row
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={16} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
