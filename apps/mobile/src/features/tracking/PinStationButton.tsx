import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';

export function PinStationButton(_props: {
  station: Schemas['Station'];
  direction?: string;
}): ReactElement | null {
  return null;
}
