import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../api/useIsConnected';
import { showMessage } from '../../components/MessageBar';
import { useServices } from '../../services/services';
import { grantAdFreeDay, useIsAdFreeToday, useIsPremium } from './entitlement';

/** Returns the function that plays the rewarded video, or null when there is nothing to offer. */
export function useRewardedVideo(): (() => void) | null {
  const { t } = useTranslation();
  const { ads, clock, haptics } = useServices();
  const isConnected = useIsConnected();
  const isPremium = useIsPremium();
  const isAdFreeToday = useIsAdFreeToday();
  if (isPremium || !ads.hasRewarded) return null;

  const watchVideo = async (): Promise<void> => {
    if (isAdFreeToday) return showMessage({ text: t('premium.rewarded.completed') });
    if (!isConnected) return showMessage({ text: t('premium.rewarded.offline') });
    const result = await ads.showRewarded();
    if (result === 'completed') {
      grantAdFreeDay(clock.getNow());
      haptics.play('success');
    }
    showMessage({ text: t(`premium.rewarded.${result}`) });
  };
  return () => void watchVideo();
}
