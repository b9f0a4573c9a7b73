import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandLogo } from '../../components/BrandLogo';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { joinPhrases } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { useIsDriving } from '../freeway/useIsDriving';
import { useIsTripActive } from '../tracking/useIsTripActive';
import { useIsAdFreeToday, useIsPremium } from './entitlement';
import { useRewardedVideo } from './useRewardedVideo';

/** A first-party ad for browsing screens. It takes its own space and never covers content. */
export function AdBanner({ offersVideo = true }: { offersVideo?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const watchVideo = useRewardedVideo();
  const reasonsToHide = [useIsPremium(), useIsAdFreeToday(), useIsTripActive(), useIsDriving()];
  if (reasonsToHide.includes(true)) return null;
  return (
    <Card isDivided>
      <Touchable
        aria-label={joinPhrases(t, [t('premium.ads.label'), t('premium.ads.title')])}
        onPress={() => navigation.navigate('Premium')}
        style={styles.ad}
      >
        <BrandLogo size={40} />
        <View style={styles.text}>
          <Row wraps>
            <StatusPill tone="neutral" label={t('premium.ads.label')} />
            <AppText variant="label">{t('premium.ads.title')}</AppText>
          </Row>
          <AppText variant="caption">{t('premium.ads.body')}</AppText>
        </View>
      </Touchable>
      {offersVideo && watchVideo && (
        <Touchable onPress={watchVideo} style={styles.offer}>
          <AppText variant="label" color="primary">
            {t('premium.rewarded.offer')}
          </AppText>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  ad: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, gap: 2 },
  offer: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
  },
});
