import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '../theme/tokens';
import { BRAND_MARK } from '../theme/brandMark';

export function BrandLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND_COLORS.background} />
      <Path
        d={BRAND_MARK.outlinePath}
        fill="none"
        stroke={BRAND_COLORS.outline}
        strokeWidth={BRAND_MARK.outlineWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...BRAND_MARK.dot} fill={BRAND_COLORS.dot} />
    </Svg>
  );
}
