import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  wraps?: boolean;
  /** Pushes the first and last children to opposite ends. */
  isSpread?: boolean;
}

export function Row({ gap = 'sm', wraps, isSpread, style, ...viewProps }: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          columnGap: SPACING[gap],
          rowGap: SPACING.xs,
          flexWrap: wraps ? 'wrap' : 'nowrap',
          justifyContent: isSpread ? 'space-between' : 'flex-start',
        },
        style,
      ]}
    />
  );
}
