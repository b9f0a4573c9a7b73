import type { ReactElement } from 'react';

import { useServices } from '../../services/services';
import { useEntitlementSync } from './subscription';

/** Mounted once: keeps the entitlement current and shows the rewarded video. */
export function PremiumHost(): ReactElement {
  const { Overlay } = useServices().ads;
  useEntitlementSync();
  return <Overlay />;
}
