import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';

export function BoardAlertNotice(_props: { station: Schemas['Station'] }): ReactElement | null {
  return null;
}
