import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { EndpointPicker } from './EndpointPicker';
import { usePlannerPreferences } from './preferences';

export function SavedEndpointScreen({ route }: ScreenProps<'SavedEndpoint'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = route.params;
  return (
    <EndpointPicker
      placeholder={t(name === 'home' ? 'planner.chooseHome' : 'planner.chooseWork')}
      onSelect={(endpoint) => {
        usePlannerPreferences.setState({ [name]: endpoint });
        navigation.goBack();
      }}
    />
  );
}
