import type { ReactElement } from 'react';
import type { Endpoint } from './endpoint';

export function DirectionsButton(_props: { endpoint: Endpoint }): ReactElement | null {
  return null;
}
