import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { StationSearch } from '../search/StationSearch';

export function PairStationScreen({ route }: ScreenProps<'PairStation'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = route.params;
  return (
    <StationSearch
      placeholder={t(`stationPairs.${field}`)}
      onSelect={({ stopId }) =>
        navigation.popTo('StationPairs', { [field]: stopId }, { merge: true })
      }
    />
  );
}
