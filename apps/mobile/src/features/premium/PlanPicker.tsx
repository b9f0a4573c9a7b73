import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '../../api/useIsConnected';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SkeletonList } from '../../components/SkeletonList';
import { Touchable } from '../../components/Touchable';
import type { PremiumPlan } from '../../services/premium';
import { useServices } from '../../services/services';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const PLANS = ['yearly', 'monthly'] as const;

interface Props {
  isBusy: boolean;
  onPurchase: (plan: PremiumPlan) => void;
}

export function PlanPicker({ isBusy, onPurchase }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { billing } = useServices();
  const isConnected = useIsConnected();
  const [selectedPlan, setSelectedPlan] = useState<PremiumPlan>('yearly');
  const {
    data: prices,
    isError,
    refetch,
  } = useQuery({ queryKey: ['premiumPrices'], queryFn: billing.getPrices, retry: false });

  if (!isConnected) return <Banner icon={WifiOff} tone="neutral" text={t('premium.offline')} />;
  if (!prices && isError) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Banner icon={CircleAlert} tone="error" text={t('premium.noPrices')} action={action} />;
  }
  if (!prices) return <SkeletonList rowCount={PLANS.length} />;
  return (
    <>
      <View role="radiogroup" style={styles.plans}>
        {PLANS.map((plan) => {
          const isSelected = plan === selectedPlan;
          const planColors = isSelected
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
          return (
            <Touchable
              key={plan}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedPlan(plan)}
              style={[styles.plan, planColors]}
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              />
              <Row wraps isSpread style={styles.fill}>
                <AppText variant="title">{t(`premium.plans.${plan}.name`)}</AppText>
                <AppText variant="title">
                  {t(`premium.plans.${plan}.price`, { price: prices[plan] })}
                </AppText>
              </Row>
            </Touchable>
          );
        })}
      </View>
      <ActionButton
        label={t(isBusy ? 'premium.waiting' : 'premium.subscribe')}
        isDisabled={isBusy}
        onPress={() => onPurchase(selectedPlan)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  plans: { gap: SPACING.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
