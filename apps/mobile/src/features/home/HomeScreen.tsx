import { useQueryClient } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandLogo } from '../../components/BrandLogo';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/screens';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { FavoritesSection } from '../favorites/FavoritesSection';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return (
    <Screen
      header={
        <Row style={styles.header}>
          <BrandLogo size={34} />
          <AppText role="heading" variant="header" style={styles.name}>
            {t('home.name')}
          </AppText>
          <AppText variant="captionBold" color="onSurfaceVariant" style={styles.wordmark}>
            {t('home.wordmark')}
          </AppText>
        </Row>
      }
    >
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <Touchable
          onPress={() => navigation.navigate('Search')}
          style={[
            styles.searchField,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          <Icon icon={Search} color="onSurfaceVariant" />
          <AppText color="onSurfaceVariant">{t('home.searchPlaceholder')}</AppText>
        </Touchable>
        <FavoritesSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: SPACING.lg },
  name: { marginLeft: SPACING.xs },
  wordmark: { letterSpacing: 1.5, marginTop: SPACING.xs },
  searchField: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
