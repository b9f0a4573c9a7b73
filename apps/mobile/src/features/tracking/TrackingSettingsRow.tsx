import type { ReactElement } from 'react';

export function TrackingSettingsRow(): ReactElement | null {
  return null;
}
