import type { ReactElement } from 'react';

export function ActiveTripBar(): ReactElement | null {
  return null;
}
