import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';

export function StartTripButton(_props: { plan: Schemas['TripPlan'] }): ReactElement | null {
  return null;
}
