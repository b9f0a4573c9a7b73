import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import type { ApiQuery } from '../../api/useApiQuery';
import { useIsConnected } from '../../api/useIsConnected';
import { Banner } from '../../components/Banner';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import type { LayerMarkers } from './useLayerMarkers';

interface Props {
  /** Undefined while the trains layer is off. */
  trainsQuery: ApiQuery<Schemas['TrainPositions']> | undefined;
  layers: LayerMarkers;
  onZoomToLayers: () => void;
}

function FailureBanner({ text, retry }: { text: string; retry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => void retry() };
  return <Banner icon={CircleAlert} tone="error" text={text} action={action} />;
}

/** Says why something that is switched on is missing or old. */
export function MapStatus({ trainsQuery, layers, onZoomToLayers }: Props): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!isConnected && !trainsQuery?.data) {
    return <Banner icon={WifiOff} tone="neutral" text={t('map.offline')} />;
  }
  return (
    <>
      {trainsQuery && <DataStatusBanner query={trainsQuery} />}
      {trainsQuery?.error && !trainsQuery.data && (
        <FailureBanner text={t('map.trainsFailed')} retry={trainsQuery.refresh} />
      )}
      {trainsQuery?.data?.positions.length === 0 && (
        <Banner icon={Moon} tone="neutral" text={t('map.noTrains')} />
      )}
      {layers.retry && <FailureBanner text={t('map.layerFailed')} retry={layers.retry} />}
      {layers.needsZoom && isConnected && (
        <Banner
          icon={ZoomIn}
          tone="primary"
          text={t('map.zoomForStops')}
          action={{ label: t('map.showStops'), onPress: onZoomToLayers }}
        />
      )}
    </>
  );
}
