import VideoOff from 'lucide-react-native/icons/video-off';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsConnected } from '../../api/useIsConnected';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../services/services';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';

const LOAD_TIMEOUT_MS = 15_000;
const WEB_URL_PATTERN = /^https?:\/\//i;

export function CameraFeed({ url, onRetry }: { url: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { CameraView } = useServices();
  const isConnected = useIsConnected();
  const [status, setStatus] = useState<'loading' | 'playing' | 'failed'>('loading');
  const markPlaying = useCallback(() => setStatus('playing'), []);
  const markFailed = useCallback(() => setStatus('failed'), []);
  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(markFailed, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, markFailed]);

  if (status === 'failed' || !isConnected || !WEB_URL_PATTERN.test(url)) {
    return (
      <EmptyState
        icon={VideoOff}
        title={t('freeway.camera.failed')}
        body={t(isConnected ? 'freeway.camera.failedHint' : 'freeway.camera.offlineHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label={t('freeway.camera.title')} style={styles.fill}>
        <CameraView url={url} onLoad={markPlaying} onError={markFailed} />
      </View>
      {status === 'loading' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.cover,
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
          <AppText variant="secondary">{t('freeway.camera.connecting')}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.card, overflow: 'hidden' },
  fill: { flex: 1 },
  cover: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
