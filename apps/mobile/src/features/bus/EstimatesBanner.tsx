import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import type { ApiQuery } from '../../api/useApiQuery';
import { useIsConnected } from '../../api/useIsConnected';
import { Banner } from '../../components/Banner';
import { DataStatusBanner } from '../../components/DataStatusBanner';

/** A route's stops can be on screen without any estimates, which also needs a reason. */
export function EstimatesBanner({
  query,
}: {
  query: ApiQuery<Schemas['BusEstimates']>;
}): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (query.data) return <DataStatusBanner query={query} />;
  if (!isConnected)
    return <Banner icon={WifiOff} tone="neutral" text={t('status.offline.title')} />;
  const retry = { label: t('common.retry'), onPress: () => void query.refresh() };
  return (
    query.error && (
      <Banner icon={CircleAlert} tone="error" text={t('status.liveUnavailable')} action={retry} />
    )
  );
}
