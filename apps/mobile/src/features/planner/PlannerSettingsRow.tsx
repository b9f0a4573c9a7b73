import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/screens';
import { usePlannerPreferences } from './preferences';

export function PlannerSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const walkingSpeed = usePlannerPreferences((state) => state.walkingSpeed);
  return (
    <ListRow
      icon={Footprints}
      title={t('planner.settingsTitle')}
      value={t(`planner.walkingSpeeds.${walkingSpeed}`)}
      onPress={() => navigation.navigate('PlannerSettings')}
    />
  );
}
