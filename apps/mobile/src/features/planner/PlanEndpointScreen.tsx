import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { StationSearch } from '../search/StationSearch';

export function PlanEndpointScreen({ route }: ScreenProps<'PlanEndpoint'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = route.params;
  return (
    <StationSearch
      placeholder={t(field === 'origin' ? 'planner.chooseOrigin' : 'planner.chooseDestination')}
      onSelect={({ stopId }) => navigation.popTo('Plan', { [field]: stopId }, { merge: true })}
    />
  );
}
