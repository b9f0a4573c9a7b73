import BusFront from 'lucide-react-native/icons/bus-front';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { getName, joinDetails, pickText } from '../../i18n/names';
import { useSearchQuery } from '../search/queries';
import { StationRow } from '../stations/StationRow';
import type { Endpoint } from './endpoint';

const SHOWN_ROUTE_COUNT = 4;

/** The stations and bus stops whose names match `queryText`. */
export function EndpointResults({
  queryText,
  onSelect,
}: {
  queryText: string;
  onSelect: (endpoint: Endpoint) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useSearchQuery(queryText)}>
      {({ stations, busStops }) => (
        <CardList
          items={[...stations, ...busStops]}
          getKey={(stop) => stop.stopId}
          getSectionTitle={(stop) =>
            t('operator' in stop ? 'planner.stations' : 'planner.busStops')
          }
          renderItem={(stop) => {
            const select = (): void =>
              onSelect({ id: stop.stopId, nameZh: stop.nameZh, nameEn: stop.nameEn });
            if ('operator' in stop) return <StationRow station={stop} onPress={select} />;
            const routeNumbers = stop.routeNumbers
              .slice(0, SHOWN_ROUTE_COUNT)
              .map((number, index) => pickText(t, number, stop.routeNumbersEn[index]));
            const subtitle = joinDetails(t, [
              pickText(t, stop.cityZh, stop.cityEn),
              routeNumbers.join(', '),
            ]);
            return (
              <ListRow
                icon={BusFront}
                title={getName(t, stop)}
                subtitle={subtitle}
                onPress={select}
              />
            );
          }}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('search.noResults.title', { query: queryText })}
              body={t('planner.noEndpointBody')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
