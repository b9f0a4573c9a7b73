import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../theme/theme';
import type { ColorRole } from '../theme/tokens';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'onSurface',
  isFilled,
}: Props): ReactElement {
  const colorValue = useAppTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
