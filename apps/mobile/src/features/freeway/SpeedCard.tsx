import Gauge from 'lucide-react-native/icons/gauge';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinPhrases } from '../../i18n/names';
import { SPEED_SIGN_COLORS } from '../../theme/roadColors';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useClockValue } from '../../time/useClockValue';
import { formatApproach } from './approachText';
import { isAboveAlertSpeed } from './cameraRules';
import { useDriveState } from './store';

const FIX_TIMEOUT_MS = 15_000;
const SIGN_SIZE = 76;

export function SpeedCard({ hasCameras }: { hasCameras: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const state = useDriveState();
  const hasFix = useClockValue((nowMs) => !!state.fix && nowMs - state.fix.timeMs < FIX_TIMEOUT_MS);
  const speedKmh = hasFix ? (state.fix?.speedKmh ?? null) : null;
  const speed = speedKmh === null ? null : Math.round(speedKmh);
  const approach = hasFix ? state.approach : null;
  const isAlerting = approach !== null && isAboveAlertSpeed(approach.camera, speedKmh);

  function formatHeadline(): string {
    if (approach) return formatApproach(t, approach).title;
    if (!hasFix) return t('freeway.driving.waitingForGps');
    return t(hasCameras ? 'freeway.driving.noCameraAhead' : 'freeway.driving.isOn');
  }

  return (
    <Card
      accessible
      aria-label={joinPhrases(t, [
        formatHeadline(),
        approach && t('freeway.limit', { limit: approach.camera.limitKmh }),
        speed !== null && t('freeway.speed', { speed }),
      ])}
      style={[
        styles.card,
        isAlerting && { backgroundColor: colors.errorContainer, borderColor: colors.error },
      ]}
    >
      {approach ? (
        <View style={[styles.disc, styles.sign]}>
          <Text allowFontScaling={false} style={styles.limit}>
            {approach.camera.limitKmh}
          </Text>
        </View>
      ) : (
        <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
          <Icon icon={hasFix ? Gauge : LocateOff} size={34} color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="title" color={isAlerting ? 'error' : 'onSurfaceVariant'}>
          {formatHeadline()}
        </AppText>
        <AppText variant="hero" maxFontSizeMultiplier={1.3}>
          {speed ?? '–'}
          <AppText variant="title">{' km/h'}</AppText>
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: 14 },
  disc: {
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  sign: {
    borderWidth: 8,
    borderColor: SPEED_SIGN_COLORS.ring,
    backgroundColor: SPEED_SIGN_COLORS.face,
  },
  limit: { fontSize: 26, fontWeight: '800', color: SPEED_SIGN_COLORS.text },
  texts: { flex: 1 },
});
