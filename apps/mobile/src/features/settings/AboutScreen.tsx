import Constants from 'expo-constants';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Shield from 'lucide-react-native/icons/shield';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandLogo } from '../../components/BrandLogo';
import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';

const NOTICES = [
  { name: 'tdx', icon: Database },
  { name: 'otherSources', icon: Landmark },
  { name: 'lag', icon: Clock },
  { name: 'tickets', icon: TicketX },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title={t('settings.about.title')} />}>
      <ScrollContent>
        <View style={styles.identity}>
          <BrandLogo size={64} />
          <AppText variant="header">{t('settings.about.appName')}</AppText>
          <AppText variant="secondary">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <Card isDivided>
          {NOTICES.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`settings.about.${name}.title`)}
              body={t(`settings.about.${name}.body`)}
            />
          ))}
        </Card>
        <Card isDivided>
          <ListRow
            icon={Shield}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon={FileText}
            title={t('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
