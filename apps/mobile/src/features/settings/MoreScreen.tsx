import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/screens';
import { AlertsRow } from '../alerts/AlertsRow';
import { HistoryRow } from '../history/HistoryRow';
import { PlannerSettingsRow } from '../planner/PlannerSettingsRow';
import { TrackingSettingsRow } from '../tracking/TrackingSettingsRow';
import { useSettings } from './store';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { theme, language } = useSettings();
  return (
    <Screen header={<ScreenHeader isRoot title={t('common.tabs.MoreTab')} />}>
      <ScrollContent>
        <Card isDivided>
          <HistoryRow />
          <AlertsRow />
        </Card>
        <SectionHeader title={t('settings.title')} />
        <Card isDivided>
          <ListRow
            icon={Palette}
            title={t('settings.appearance')}
            value={t(`settings.themes.${theme}`)}
            onPress={() => navigation.navigate('Appearance')}
          />
          <ListRow
            icon={Languages}
            title={t('settings.language')}
            value={t(`settings.languages.${language}`)}
            onPress={() => navigation.navigate('Language')}
          />
          <TrackingSettingsRow />
          <PlannerSettingsRow />
        </Card>
        <Footnote text={t('settings.credit')} />
      </ScrollContent>
    </Screen>
  );
}
