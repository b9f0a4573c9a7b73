import type { ReactElement } from 'react';
import type { TransitMapProps } from '../../services/map';

export function TransitMap(_props: TransitMapProps): ReactElement | null {
  return null;
}
