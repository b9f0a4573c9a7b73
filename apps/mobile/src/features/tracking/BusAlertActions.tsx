import type { ReactElement } from 'react';

export function BusAlertActions(_props: {
  routeId: string;
  direction: number;
  stopId: string;
  patternId?: string;
  onDone: () => void;
}): ReactElement | null {
  return null;
}
