import Constants from 'expo-constants';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useDetailParams } from '../../navigation/columns';
import { useAppNavigation, type ScreenName } from '../../navigation/screens';
import { useAppTheme } from '../../theme/theme';
import { AlertsRow } from '../alerts/AlertsRow';
import { HistoryRow } from '../history/HistoryRow';
import { PlannerSettingsRow } from '../planner/PlannerSettingsRow';
import { AdBanner } from '../premium/AdBanner';
import { usePersonalization } from '../premium/personalization';
import { PremiumCard } from '../premium/PremiumCard';
import { RewardedVideoRow } from '../premium/RewardedVideoRow';
import { useRewardedVideo } from '../premium/useRewardedVideo';
import { ShortcutsRow } from '../shortcuts/ShortcutsRow';
import { TrackingSettingsRow } from '../tracking/TrackingSettingsRow';
import { useSettings } from './store';

/** Tints a row while the screen that it opens is in the detail column. */
function Selectable({ opens, children }: { opens: ScreenName; children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const isSelected = useDetailParams(opens) !== undefined;
  return <View style={isSelected && { backgroundColor: colors.primaryContainer }}>{children}</View>;
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { theme, language } = useSettings();
  const { colorTheme } = usePersonalization();
  const watchVideo = useRewardedVideo();
  return (
    <Screen header={<ScreenHeader isRoot title={t('common.tabs.MoreTab')} />}>
      <ScrollContent>
        <PremiumCard />
        <Card isDivided>
          <Selectable opens="History">
            <HistoryRow />
          </Selectable>
          <Selectable opens="Alerts">
            <AlertsRow />
          </Selectable>
          <Selectable opens="Shortcuts">
            <ShortcutsRow />
          </Selectable>
        </Card>
        <SectionHeader title={t('settings.title')} />
        <Card isDivided>
          <Selectable opens="Appearance">
            <ListRow
              icon={Palette}
              title={t('settings.appearance')}
              value={t(`settings.themes.${theme}`)}
              onPress={() => navigation.navigate('Appearance')}
            />
          </Selectable>
          <Selectable opens="Personalization">
            <ListRow
              icon={Paintbrush}
              title={t('premium.personalization.title')}
              value={t(`premium.personalization.themes.${colorTheme}`)}
              onPress={() => navigation.navigate('Personalization')}
            />
          </Selectable>
          <Selectable opens="Language">
            <ListRow
              icon={Languages}
              title={t('settings.language')}
              value={t(`settings.languages.${language}`)}
              onPress={() => navigation.navigate('Language')}
            />
          </Selectable>
          <Selectable opens="TrackingSettings">
            <TrackingSettingsRow />
          </Selectable>
          <Selectable opens="PlannerSettings">
            <PlannerSettingsRow />
          </Selectable>
        </Card>
        <Card isDivided>
          {watchVideo && <RewardedVideoRow onPress={watchVideo} />}
          <Selectable opens="About">
            <ListRow
              icon={Info}
              title={t('settings.about.title')}
              value={Constants.expoConfig?.version}
              onPress={() => navigation.navigate('About')}
            />
          </Selectable>
        </Card>
        <AdBanner offersVideo={false} />
        <Footnote text={t('settings.credit')} />
      </ScrollContent>
    </Screen>
  );
}
