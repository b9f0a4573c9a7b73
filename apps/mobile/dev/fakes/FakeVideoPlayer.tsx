import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { BrandLogo } from '../../src/components/BrandLogo';
import type { VideoPlayerProps } from '../../src/features/premium/createVideoAds';
import { SPACING } from '../../src/theme/tokens';
import { useDevState } from './devState';

const DURATION_SEC = 5;

/** Counts down in place of a video, and fails if the simulated device goes offline. */
export function FakeVideoPlayer({ onProgress, onFinish }: VideoPlayerProps): ReactElement {
  useEffect(() => {
    let remainingSec = DURATION_SEC;
    onProgress(remainingSec);
    const timer = setInterval(() => {
      remainingSec -= 1;
      if (!useDevState.getState().isConnected) onFinish('failed');
      else if (remainingSec === 0) onFinish('completed');
      else onProgress(remainingSec);
    }, 1000);
    return () => clearInterval(timer);
  }, [onProgress, onFinish]);
  return (
    <View style={styles.video}>
      <BrandLogo size={96} />
      <AppText variant="secondary">Simulated video</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ video: { alignItems: 'center', gap: SPACING.md } });
