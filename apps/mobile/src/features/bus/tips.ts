import { createPersistedStore } from '../../storage/persistedStore';
import type { BusEstimate } from './busStatus';

export type TipKey = 'noStop' | 'scheduled';

export const useTips = createPersistedStore<{ seenKeys: TipKey[] }>({
  name: 'tips',
  version: 1,
  initialState: { seenKeys: [] },
});

export function markTipSeen(key: TipKey): void {
  useTips.setState(({ seenKeys }) => ({ seenKeys: [...seenKeys, key] }));
}

/** The tips that explain `estimates`, the more urgent first. */
export function listTipKeys(estimates: BusEstimate[]): TipKey[] {
  const hasNoStop = estimates.some(({ stopStatus }) => stopStatus === 'noStop');
  const hasScheduledTime = estimates.some(
    ({ stopStatus, scheduledTime }) =>
      scheduledTime !== null && (stopStatus === 'normal' || stopStatus === 'notDeparted'),
  );
  return [
    ...(hasNoStop ? (['noStop'] as const) : []),
    ...(hasScheduledTime ? (['scheduled'] as const) : []),
  ];
}
