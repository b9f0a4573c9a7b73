import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Schemas } from '../api/client';
import { getTextColorOn } from '../theme/contrast';
import { useAppTheme } from '../theme/theme';
import { OPERATOR_COLORS, RADIUS } from '../theme/tokens';
import { AppText } from './AppText';

interface Props {
  label: string;
  /** Without a colour the badge is neutral, as for a bus number. */
  colorHex?: string;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LineBadge({ label, colorHex, isLarge, style }: Props): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = colorHex ?? colors.surfaceVariant;
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor }, style]}>
      <AppText
        variant={isLarge ? 'title' : 'label'}
        numberOfLines={1}
        style={{ color: colorHex ? getTextColorOn(colorHex) : colors.onSurface }}
      >
        {label}
      </AppText>
    </View>
  );
}

export function OperatorBadge({ operator }: { operator: Schemas['Operator'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <LineBadge label={t(`common.operators.${operator}`)} colorHex={OPERATOR_COLORS[operator]} />
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  large: { minWidth: 54, minHeight: 32 },
});
