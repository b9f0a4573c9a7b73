import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import type { ApiQuery } from '../../api/useApiQuery';
import { DataStatusBanner, type LiveResponse } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getName, getOtherName } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { BoardAlertNotice } from '../alerts/BoardAlertNotice';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { DirectionsButton } from '../planner/DirectionsButton';
import { useStation } from '../stations/queries';
import { PinStationButton } from '../tracking/PinStationButton';
import type { Direction } from './calls';
import { InterchangeTabs } from './InterchangeTabs';

interface Props {
  stopId: string;
  query: ApiQuery<LiveResponse & { station: Schemas['Station'] }>;
  /** The rider's selection, which a favourite and a pinned countdown keep. */
  direction: Direction | undefined;
  destinationId: string | undefined;
  filters?: ReactNode;
  children: ReactNode;
}

/** The header, tabs and notices that every operator's board shares. */
export function BoardFrame({
  stopId,
  query,
  direction,
  destinationId,
  filters,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const knownStation = useStation(stopId);
  const station = query.data?.station ?? knownStation;
  if (!station) return <Screen header={<ScreenHeader title="" />}>{children}</Screen>;
  const { operator, nameZh, nameEn } = station;
  return (
    <Screen
      header={
        <ScreenHeader title={getName(t, station)} subtitle={getOtherName(t, station)}>
          <DirectionsButton endpoint={{ id: station.stopId, nameZh, nameEn }} />
          <PinStationButton station={station} direction={direction} destinationId={destinationId} />
          <FavoriteButton
            target={{
              type: 'station',
              refId: station.stopId,
              operator,
              nameZh,
              nameEn,
              direction,
              destinationId,
            }}
          />
        </ScreenHeader>
      }
      toolbar={
        <>
          <InterchangeTabs
            station={station}
            onChange={(nextStopId) =>
              navigation.setParams({
                stopId: nextStopId,
                startTime: undefined,
                destinationId: undefined,
              })
            }
          />
          {filters}
          <BoardAlertNotice station={station} />
          <DataStatusBanner query={query} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

export function NoTrains({ isOutdated }: { isOutdated?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TrainFront}
      title={t('rail.noTrains.title')}
      body={t(isOutdated ? 'status.offline.body' : 'rail.noTrains.body')}
    />
  );
}
