import * as Linking from 'expo-linking';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import LayoutList from 'lucide-react-native/icons/layout-list';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Palette from 'lucide-react-native/icons/palette';
import Shield from 'lucide-react-native/icons/shield';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/screens';
import { formatIsoDate } from '../../time/time';
import { useEntitlement, useIsPremium } from './entitlement';
import { PlanPicker } from './PlanPicker';
import { useStoreEntitlement } from './subscription';
import { usePurchase } from './usePurchase';

// App Review requires this link beside a subscription offer.
const APPLE_TERMS_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

const BENEFITS = [
  { name: 'noAds', icon: MegaphoneOff },
  { name: 'liveMode', icon: Timer },
  { name: 'themes', icon: Palette },
  { name: 'home', icon: LayoutList },
] as const;

const OUTCOME_STYLES = {
  purchased: { icon: CircleCheck, tone: 'success' },
  restored: { icon: CircleCheck, tone: 'success' },
  pending: { icon: Clock, tone: 'warning' },
  cancelled: { icon: Info, tone: 'neutral' },
  nothingToRestore: { icon: Info, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'error' },
  storeUnavailable: { icon: CircleAlert, tone: 'error' },
} as const;

function SubscriptionStatus(): ReactElement | null {
  const { t } = useTranslation();
  const hasSubscribed = useEntitlement(({ expiresAt }) => expiresAt !== null);
  const { expiresAt } = useStoreEntitlement();
  if (useIsPremium()) {
    const text = expiresAt
      ? t('premium.activeUntil', { date: formatIsoDate(expiresAt) })
      : t('premium.active');
    return <Banner icon={CircleCheck} tone="primary" text={text} />;
  }
  return hasSubscribed ? <Banner icon={Clock} tone="warning" text={t('premium.expired')} /> : null;
}

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const isPending = useStoreEntitlement(({ status }) => status === 'pending');
  const purchase = usePurchase();
  const latestOutcome = purchase.outcome ?? (isPending ? 'pending' : undefined);
  const outcome = isPremium && latestOutcome === 'pending' ? 'purchased' : latestOutcome;
  return (
    <Screen header={<ScreenHeader title={t('premium.title')} subtitle={t('premium.staysFree')} />}>
      <ScrollContent>
        <SubscriptionStatus />
        <Card isDivided>
          {BENEFITS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`premium.benefits.${name}.title`)}
              body={t(`premium.benefits.${name}.body`)}
            />
          ))}
        </Card>
        {outcome && <Banner {...OUTCOME_STYLES[outcome]} text={t(`premium.outcomes.${outcome}`)} />}
        {isPremium ? (
          <ActionButton
            label={t('premium.personalization.title')}
            onPress={() => navigation.navigate('Personalization', undefined, { pop: true })}
          />
        ) : (
          <PlanPicker isBusy={purchase.isBusy} onPurchase={purchase.purchasePlan} />
        )}
        <ActionButton
          variant="secondary"
          label={t(isPremium ? 'premium.manage' : 'premium.restore')}
          isDisabled={purchase.isBusy}
          onPress={isPremium ? purchase.manageSubscription : purchase.restorePurchase}
        />
        <Footnote text={t('premium.terms')} />
        <Card isDivided>
          {Platform.OS === 'ios' && (
            <ListRow
              icon={FileText}
              title={t('premium.termsOfUse')}
              onPress={() => void Linking.openURL(APPLE_TERMS_URL)}
            />
          )}
          <ListRow
            icon={Shield}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
