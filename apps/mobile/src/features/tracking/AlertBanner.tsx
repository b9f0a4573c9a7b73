import { useLinkTo } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useAlertBanner } from './alertDelivery';

const BANNER_DURATION_MS = 15_000;

function dismissBanner(): void {
  useAlertBanner.setState({ alert: null });
}

/** The latest alert, over whichever screen is open. */
export function AlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const linkTo = useLinkTo();
  const { alert } = useAlertBanner();
  useEffect(() => {
    if (!alert) return;
    AccessibilityInfo.announceForAccessibility(`${alert.title}\n${alert.body}`);
    const timer = setTimeout(dismissBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [alert]);
  if (!alert) return null;

  const openAlert = (): void => {
    dismissBanner();
    linkTo(`/${alert.path}`);
  };
  return (
    <View pointerEvents="box-none" style={[styles.overlay, { top: top + SPACING.xs }]}>
      <View role="alert" style={[styles.banner, { backgroundColor: colors.tertiary }]}>
        <Touchable onPress={openAlert} style={styles.content}>
          <Icon icon={BellRing} size={22} color="onTertiary" />
          <View style={styles.text}>
            <AppText variant="title" color="onTertiary">
              {alert.title}
            </AppText>
            <AppText variant="secondary" color="onTertiary">
              {alert.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          color="onTertiary"
          label={t('tracking.dismiss')}
          onPress={dismissBanner}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, alignItems: 'center' },
  banner: {
    width: '100%',
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
