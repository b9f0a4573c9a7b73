import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StationRow, type StationSummary } from '../stations/StationRow';
import { useSearchQuery } from './queries';
import { addRecentStation } from './recentSearches';
import { SearchHeader } from './SearchHeader';
import { StationSuggestions } from './StationSuggestions';

interface Props {
  placeholder: string;
  onSelect: (station: StationSummary) => void;
}

/** A whole screen on which the rider finds one station. */
export function StationSearch({ placeholder, onSelect }: Props): ReactElement {
  const [text, setText] = useState('');
  const queryText = text.trim();
  const selectStation = (station: StationSummary): void => {
    addRecentStation(station);
    onSelect(station);
  };
  return (
    <Screen header={<SearchHeader placeholder={placeholder} onChangeText={setText} />}>
      {queryText ? (
        <StationResults queryText={queryText} onSelect={selectStation} />
      ) : (
        <StationSuggestions onSelect={selectStation} />
      )}
    </Screen>
  );
}

function StationResults({
  queryText,
  onSelect,
}: { queryText: string } & Pick<Props, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={useSearchQuery(queryText)}>
      {({ stations }) => (
        <CardList
          items={stations}
          getKey={(station) => station.stopId}
          getSectionTitle={() => t('search.stations')}
          renderItem={(station) => (
            <StationRow station={station} onPress={() => onSelect(station)} />
          )}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('search.noResults.title', { query: queryText })}
              body={t('search.noResults.body')}
            />
          }
        />
      )}
    </QueryContent>
  );
}
