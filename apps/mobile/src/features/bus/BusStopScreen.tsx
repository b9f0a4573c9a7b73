import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { DataStatusBanner } from '../../components/DataStatusBanner';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getName, getOtherName, joinDetails } from '../../i18n/names';
import type { ScreenProps } from '../../navigation/screens';
import { DirectionsButton } from '../planner/DirectionsButton';
import { BusArrivalRow, getArrivalKey } from './BusArrivalRow';
import { formatStopLocation } from './busText';
import { BusTipSheet } from './BusTipSheet';
import { useBusStopQuery } from './queries';
import { StopConnections } from './StopConnections';
import { StopFavoriteButton } from './StopFavoriteButton';

export function BusStopScreen({ route }: ScreenProps<'BusStop'>): ReactElement {
  const { t } = useTranslation();
  const query = useBusStopQuery(route.params.stopId);
  const stop = query.data?.stop;
  return (
    <Screen
      header={
        <ScreenHeader
          title={stop ? getName(t, stop) : ''}
          subtitle={stop && joinDetails(t, [getOtherName(t, stop), formatStopLocation(t, stop)])}
        >
          {stop && (
            <DirectionsButton
              endpoint={{ id: stop.stopId, nameZh: stop.nameZh, nameEn: stop.nameEn }}
            />
          )}
          {query.data && <StopFavoriteButton board={query.data} />}
        </ScreenHeader>
      }
      toolbar={<DataStatusBanner query={query} />}
    >
      <QueryContent query={query}>
        {(board) => (
          <>
            <CardList
              items={board.arrivals}
              getKey={getArrivalKey}
              renderItem={(arrival) => <BusArrivalRow arrival={arrival} />}
              empty={
                <EmptyState
                  icon={BusFront}
                  title={t('bus.stop.empty.title')}
                  body={t('bus.stop.empty.body')}
                />
              }
              footer={<StopConnections board={board} />}
              onRefresh={query.refresh}
            />
            <BusTipSheet estimates={board.arrivals.map(({ estimate }) => estimate)} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
