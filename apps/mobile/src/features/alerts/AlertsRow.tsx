import type { ReactElement } from 'react';

export function AlertsRow(): ReactElement | null {
  return null;
}
