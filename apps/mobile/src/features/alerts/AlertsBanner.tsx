import type { ReactElement } from 'react';

import { AlertSummary } from './AlertSummary';
import { useActiveAlerts } from './queries';

export function AlertsBanner(): ReactElement {
  return <AlertSummary alerts={useActiveAlerts()} />;
}
