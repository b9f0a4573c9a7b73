import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/screens';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useIsPremium } from './entitlement';

/** Opens the Premium screen. `body` replaces the summary of the subscription. */
export function PremiumCard({ body }: { body?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const summary = t(useIsPremium() ? 'premium.activeSummary' : 'premium.summary');
  return (
    <Touchable
      onPress={() => navigation.navigate('Premium')}
      style={[styles.card, { backgroundColor: colors.primary }]}
    >
      <Icon icon={Sparkles} size={24} color="onPrimary" />
      <View style={styles.text}>
        <AppText variant="title" color="onPrimary">
          {t('premium.title')}
        </AppText>
        <AppText variant="secondary" color="onPrimary">
          {body ?? summary}
        </AppText>
      </View>
      <Icon icon={ChevronRight} size={18} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
