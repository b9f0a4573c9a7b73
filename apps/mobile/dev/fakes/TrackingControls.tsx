import type { ReactElement } from 'react';

export function TrackingControls(): ReactElement | null {
  return null;
}
