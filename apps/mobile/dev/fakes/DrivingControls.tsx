import type { ReactElement } from 'react';

export function DrivingControls(): ReactElement | null {
  return null;
}
