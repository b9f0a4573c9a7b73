import type { ReactElement } from 'react';

export function HistoryRow(): ReactElement | null {
  return null;
}
