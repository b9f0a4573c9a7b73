import type { ReactElement } from 'react';

export function AlertsButton(): ReactElement | null {
  return null;
}
