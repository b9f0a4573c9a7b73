import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { useApiQuery } from '../../api/useApiQuery';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/screens';
import { useCurrentMinute } from '../../time/useClockValue';
import { BoardFrame, NoTrains } from '../rail/BoardFrame';
import { LineCard } from './LineCard';
import {
  getLoopDirection,
  isOutsideServiceHours,
  matchesFilter,
  type MetroService,
  type ServiceFilter,
} from './metroServices';
import { getMetroBoardOptions } from './queries';
import { ServiceRow } from './ServiceRow';

export function MetroBoard({
  stopId,
  ...filter
}: ServiceFilter & { stopId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useCurrentMinute();
  const query = useApiQuery(getMetroBoardOptions(stopId));
  const selected = query.data?.services.find((service) => matchesFilter(service, filter));

  function toggleService(service: MetroService): void {
    const isSelected = matchesFilter(service, filter);
    navigation.setParams({
      destinationId: isSelected ? undefined : service.destination.stopId,
      direction: isSelected ? undefined : getLoopDirection(service),
    });
  }

  function renderLine(board: Schemas['MetroBoard'], stationId: string): ReactElement | undefined {
    const services = board.services.filter((service) => service.stationId === stationId);
    const route = (services.find(({ isExpress }) => !isExpress) ?? services[0])?.route;
    return (
      route && (
        <LineCard key={stationId} route={route} stationId={stationId}>
          {services.map((service) => (
            <ServiceRow
              key={service.id}
              service={service}
              departures={board.departures.filter(({ serviceId }) => serviceId === service.id)}
              isSelected={matchesFilter(service, filter)}
              onPress={() => toggleService(service)}
            />
          ))}
        </LineCard>
      )
    );
  }

  return (
    <BoardFrame
      stopId={stopId}
      query={query}
      direction={selected && getLoopDirection(selected)}
      destinationId={selected?.destination.stopId}
    >
      <QueryContent query={query}>
        {(board) => (
          <ScrollContent onRefresh={query.refresh}>
            {isOutsideServiceHours(board, nowMs) && (
              <Banner icon={Moon} tone="primary" text={t('metro.serviceEnded')} />
            )}
            {[...new Set(board.services.map(({ stationId }) => stationId))].map((stationId) =>
              renderLine(board, stationId),
            )}
            {board.services.length === 0 && <NoTrains />}
            {board.departures.some(({ crowding }) => crowding) && (
              <Footnote text={t('metro.crowdingNote')} />
            )}
            <Footnote
              text={t(
                board.liveStatus === 'notProvided' ? 'metro.timetableOnly' : 'common.disclaimer',
              )}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </BoardFrame>
  );
}
