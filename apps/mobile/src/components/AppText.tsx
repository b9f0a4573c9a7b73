import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../theme/theme';
import { TEXT_VARIANTS, type ColorRole, type TextVariant } from '../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  children: ReactNode;
}

export function AppText({ variant = 'body', color, style, ...textProps }: Props): ReactElement {
  const { colors, textScale } = useAppTheme();
  const { fontSize, lineHeight, fontWeight } = TEXT_VARIANTS[variant];
  const isSubdued = variant === 'secondary' || variant === 'caption';
  return (
    <Text
      {...textProps}
      style={[
        {
          color: colors[color ?? (isSubdued ? 'onSurfaceVariant' : 'onSurface')],
          fontSize: fontSize * textScale,
          lineHeight: lineHeight * textScale,
          fontWeight,
          fontVariant: ['tabular-nums'],
          flexShrink: 1,
        },
        style,
      ]}
    />
  );
}
