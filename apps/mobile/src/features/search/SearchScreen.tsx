import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/screens';
import { StationSearch } from './StationSearch';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StationSearch
      placeholder={t('search.placeholder')}
      onSelect={({ stopId }) => navigation.navigate('RailBoard', { stopId })}
    />
  );
}
