import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import type { ApiQuery } from '../api/useApiQuery';
import { useIsConnected } from '../api/useIsConnected';
import { formatDatedTime } from '../time/format';
import { isDataStale } from '../time/time';
import { useClockValue, useCurrentMinute } from '../time/useClockValue';
import { Banner } from './Banner';

export type LiveResponse = Pick<Schemas['RailBoard'], 'liveStatus' | 'updatedAt'>;

/** Says why the data on screen may be out of date, and renders nothing when it is current. */
export function DataStatusBanner({
  query,
}: {
  query: ApiQuery<LiveResponse>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data, receivedAtMs, error, refresh } = query;
  const isConnected = useIsConnected();
  const minuteMs = useCurrentMinute();
  const isStale = useClockValue((nowMs) => !!data?.updatedAt && isDataStale(data.updatedAt, nowMs));
  if (!data || receivedAtMs === undefined) return null;

  const time = formatDatedTime(t, data.updatedAt ?? receivedAtMs, minuteMs);
  const retry = { label: t('common.retry'), onPress: () => void refresh() };
  if (!isConnected) {
    return <Banner icon={WifiOff} tone="neutral" text={t('status.offlineSince', { time })} />;
  }
  if (error) {
    return (
      <Banner
        icon={CircleAlert}
        tone="error"
        text={t('status.failedSince', { time })}
        action={retry}
      />
    );
  }
  if (data.liveStatus === 'unavailable') {
    return (
      <Banner icon={CircleAlert} tone="error" text={t('status.liveUnavailable')} action={retry} />
    );
  }
  return isStale ? (
    <Banner icon={Clock} tone="warning" text={t('status.updatedAt', { time })} />
  ) : null;
}
