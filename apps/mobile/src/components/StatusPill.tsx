import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING, TONES, type Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusPill({ label, tone, icon }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { text, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <AppText variant="captionBold" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
