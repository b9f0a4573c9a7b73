import type { ReactElement } from 'react';

export function PlannerSettingsRow(): ReactElement | null {
  return null;
}
