import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { CardSection } from '../../components/CardSection';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { NearestStations } from './NearestStations';
import { useSearchQuery } from './queries';
import { addRecentSearch, clearRecentSearches, useRecentSearches } from './recentSearches';
import {
  getResultKey,
  listResults,
  toStationResult,
  type ResultKind,
  type SearchResult,
} from './searchResult';
import { SearchResultRow } from './SearchResultRow';

const MAX_RECENT_COUNT = 6;

interface Props {
  text: string;
  /** The groups to show, in order. */
  kinds: readonly ResultKind[];
  /** Shown before anything is typed. */
  hint?: string;
  onSelect: (result: SearchResult) => void;
}

/** Grouped results for `text`, or suggestions while it is blank. */
export function SearchBody({ text, onSelect, ...props }: Props): ReactElement {
  const queryText = text.trim();
  const select = (result: SearchResult): void => {
    addRecentSearch(result);
    onSelect(result);
  };
  return queryText ? (
    <Results {...props} text={queryText} onSelect={select} />
  ) : (
    <Suggestions {...props} onSelect={select} />
  );
}

function Results({ text, kinds, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useSearchQuery(text);
  return (
    <QueryContent query={query}>
      {(response) => {
        const results = kinds.flatMap((kind) => listResults(response, kind));
        return (
          <CardList
            // New results start at the top, wherever the previous ones were scrolled to.
            key={results[0] && getResultKey(results[0])}
            items={results}
            getKey={getResultKey}
            getSectionTitle={({ kind }) => t(`search.groups.${kind}`)}
            renderItem={(result) => <SearchResultRow result={result} onSelect={onSelect} />}
            empty={
              <EmptyState
                icon={SearchX}
                title={t('search.noResults.title', { query: text })}
                body={t('search.noResults.body')}
              />
            }
          />
        );
      }}
    </QueryContent>
  );
}

function Suggestions({ kinds, hint, onSelect }: Omit<Props, 'text'>): ReactElement {
  const { t } = useTranslation();
  const recentResults = useRecentSearches((state) => state.results)
    .filter(({ kind }) => kinds.includes(kind))
    .slice(0, MAX_RECENT_COUNT);
  return (
    <ScrollContent>
      <CardSection
        title={t('search.recent')}
        action={{ label: t('common.clear'), onPress: () => clearRecentSearches(kinds) }}
      >
        {recentResults.map((result) => (
          <SearchResultRow key={getResultKey(result)} result={result} onSelect={onSelect} />
        ))}
      </CardSection>
      {kinds.includes('station') && (
        <NearestStations onSelect={(station) => onSelect(toStationResult(station))} />
      )}
      {hint && <Footnote text={hint} />}
    </ScrollContent>
  );
}
