import type { ReactElement } from 'react';

import type { Schemas } from '../../api/client';
import { AlertSummary } from './AlertSummary';
import { useActiveAlerts } from './queries';

export function BoardAlertNotice({ station }: { station: Schemas['Station'] }): ReactElement {
  const alerts = useActiveAlerts().filter(
    ({ operator, stopIds }) =>
      operator === station.operator && (stopIds === null || stopIds.includes(station.stopId)),
  );
  return <AlertSummary alerts={alerts} />;
}
