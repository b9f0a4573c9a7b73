import { useIsFocused } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiQuery } from '../../api/useApiQuery';
import { Banner } from '../../components/Banner';
import { useServices } from '../../services/services';
import { LevelSwitch } from './LevelSwitch';
import { SpeedCard } from './SpeedCard';
import { useDrivingData } from './store';

export function DrivingPanel({ camerasQuery }: { camerasQuery: ApiQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const hasCameras = useDrivingData(({ cameras }) => cameras.length > 0);
  const { keepScreenOn } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? keepScreenOn() : undefined), [isFocused, keepScreenOn]);
  return (
    <>
      <SpeedCard hasCameras={hasCameras} />
      {hasCameras ? (
        <LevelSwitch />
      ) : (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          text={t('freeway.driving.noCameraData')}
          action={{ label: t('common.retry'), onPress: () => void camerasQuery.refresh() }}
        />
      )}
    </>
  );
}
