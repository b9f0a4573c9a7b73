import { useQueryClient } from '@tanstack/react-query';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Search from 'lucide-react-native/icons/search';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandLogo } from '../../components/BrandLogo';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/screens';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AlertsBanner } from '../alerts/AlertsBanner';
import { AlertsButton } from '../alerts/AlertsButton';
import { FavoritesSection } from '../favorites/FavoritesSection';
import { DrivingBanner } from '../freeway/DrivingBanner';
import { NearbySection } from '../nearby/NearbySection';
import { AdBanner } from '../premium/AdBanner';
import { useHomeSections, type HomeSection } from '../premium/useHomeSections';
import { ModeRow } from './ModeRow';

const SECTIONS: Record<HomeSection, ComponentType> = {
  modes: ModeRow,
  alerts: AlertsBanner,
  favorites: FavoritesSection,
  nearby: NearbySection,
};

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const sectionNames = useHomeSections();
  return (
    <Screen
      header={
        <Row style={styles.header}>
          <BrandLogo size={34} />
          <AppText role="heading" variant="header" style={styles.name}>
            {t('home.name')}
          </AppText>
          <AppText
            variant="captionBold"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.wordmark}
          >
            {t('home.wordmark')}
          </AppText>
          <AlertsButton />
        </Row>
      }
    >
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <DrivingBanner />
        <SearchButtons />
        {sectionNames.map((name) => {
          const Section = SECTIONS[name];
          return <Section key={name} />;
        })}
        <AdBanner />
      </ScrollContent>
    </Screen>
  );
}

function SearchButtons(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <Row
      gap="xs"
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Touchable onPress={() => navigation.navigate('Search')} style={styles.searchButton}>
        <Icon icon={Search} color="onSurfaceVariant" />
        <AppText color="onSurfaceVariant">{t('home.searchPlaceholder')}</AppText>
      </Touchable>
      <IconButton
        icon={Grid3x3}
        color="primary"
        label={t('search.keypad.open')}
        onPress={() => navigation.navigate('Search', { mode: 'keypad' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  name: { marginLeft: SPACING.xs },
  wordmark: { flex: 1, letterSpacing: 1.5, marginTop: SPACING.xs },
  field: { borderWidth: 1, borderRadius: RADIUS.control },
  searchButton: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
});
