import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import type { Tone } from '../theme/tokens';
import { StatusPill } from './StatusPill';

type CallStatus = Pick<Schemas['TrainDeparture'], 'status' | 'delayMin'>;

export function describeCallStatus(
  t: TFunction,
  { status, delayMin }: CallStatus,
): { label: string; tone: Tone } {
  switch (status) {
    case 'onTime':
      return { label: t('status.onTime'), tone: 'success' };
    case 'delayed':
      return { label: t('status.delayed', { minutes: delayMin }), tone: 'warning' };
    case 'cancelled':
      return { label: t('status.cancelled'), tone: 'error' };
    // Also a status from a newer server, for which this claims the least.
    default:
      return { label: t('status.scheduled'), tone: 'neutral' };
  }
}

export function CallStatusPill({ call }: { call: CallStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill {...describeCallStatus(t, call)} />;
}
