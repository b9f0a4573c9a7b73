import type { ReactElement } from 'react';

export function PremiumControls(): ReactElement | null {
  return null;
}
