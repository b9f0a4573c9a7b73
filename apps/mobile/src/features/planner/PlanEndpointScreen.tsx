import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { CURRENT_LOCATION_ID } from './endpoint';
import { EndpointPicker } from './EndpointPicker';

export function PlanEndpointScreen({ route }: ScreenProps<'PlanEndpoint'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = route.params;
  const returnEndpoint = (id: string): void =>
    navigation.popTo('Plan', { [field]: id }, { merge: true });
  return (
    <EndpointPicker
      placeholder={t(field === 'origin' ? 'planner.chooseOrigin' : 'planner.chooseDestination')}
      onSelect={({ id }) => returnEndpoint(id)}
      onSelectCurrentLocation={() => returnEndpoint(CURRENT_LOCATION_ID)}
    />
  );
}
