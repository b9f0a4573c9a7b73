import type { ReactElement } from 'react';

import { LineBadge } from '../../components/LineBadge';
import { useFontScale } from '../../theme/theme';

const MAX_LARGE_LABEL_LENGTH = 5;
const MIN_HEIGHT = 32;
const MAX_WIDTH = 104;

/** A route's number at the start of a row. A long name is smaller, to leave room for the rest. */
export function RouteBadge({
  label,
  colorHex,
}: {
  label: string;
  colorHex?: string;
}): ReactElement {
  return (
    <LineBadge
      label={label}
      colorHex={colorHex}
      isLarge={label.length <= MAX_LARGE_LABEL_LENGTH}
      style={{ minHeight: MIN_HEIGHT, maxWidth: MAX_WIDTH * useFontScale() }}
    />
  );
}
