import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showMessage } from '../../components/MessageBar';
import { OptionList } from '../../components/OptionList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlannerPreferences, WALKING_SPEEDS } from './preferences';
import { SavedEndpointRows } from './SavedEndpointRows';

export function PlannerSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { walkingSpeed, home, work } = usePlannerPreferences();
  const clearSavedEndpoints = (): void => {
    usePlannerPreferences.setState({ home: null, work: null });
    const undo = {
      label: t('common.undo'),
      onPress: () => usePlannerPreferences.setState({ home, work }),
    };
    showMessage({ text: t('planner.savedEndpointsCleared'), action: undo });
  };
  return (
    <Screen header={<ScreenHeader title={t('planner.settingsTitle')} />}>
      <ScrollContent>
        <SectionHeader title={t('planner.walkingSpeed')} />
        <OptionList
          options={WALKING_SPEEDS.map((value) => ({
            value,
            label: t(`planner.walkingSpeeds.${value}`),
          }))}
          value={walkingSpeed}
          onChange={(value) => usePlannerPreferences.setState({ walkingSpeed: value })}
        />
        <SectionHeader
          title={t('planner.savedEndpoints')}
          action={
            home || work ? { label: t('common.clear'), onPress: clearSavedEndpoints } : undefined
          }
        />
        <SavedEndpointRows />
      </ScrollContent>
    </Screen>
  );
}
