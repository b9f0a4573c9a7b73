import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StatusPill } from '../../components/StatusPill';
import type { Ads, RewardedResult } from '../../services/premium';
import { SPACING } from '../../theme/tokens';

export interface VideoPlayerProps {
  onProgress: (remainingSec: number) => void;
  onFinish: (result: RewardedResult) => void;
}

type Player = ComponentType<VideoPlayerProps>;
type Finish = VideoPlayerProps['onFinish'];

function RewardedVideo({ Player, onFinish }: { Player: Player; onFinish: Finish }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [remainingSec, setRemainingSec] = useState<number>();
  const close = (): void => onFinish('failed');
  const header = (
    <Row style={styles.header}>
      <StatusPill tone="neutral" label={t('premium.ads.label')} />
      <AppText variant="title" style={styles.fill}>
        {remainingSec === undefined
          ? t('common.loading')
          : t('premium.rewarded.remaining', { seconds: remainingSec })}
      </AppText>
      <IconButton icon={X} label={t('premium.rewarded.close')} onPress={close} />
    </Row>
  );
  return (
    <Modal supportedOrientations={['portrait', 'landscape']} onRequestClose={close}>
      <Screen header={header}>
        <View style={styles.player}>
          <Player onProgress={setRemainingSec} onFinish={onFinish} />
          {remainingSec === undefined && <ActivityIndicator />}
        </View>
        <AppText variant="secondary" style={[styles.hint, { marginBottom: bottom }]}>
          {t('premium.rewarded.hint')}
        </AppText>
      </Screen>
    </Modal>
  );
}

/** Rewards playing `Player` to its end, full screen. Without a player there is no offer. */
export function createVideoAds(Player: Player | null): Ads {
  const usePlayback = create<{ finish: Finish | null }>(() => ({ finish: null }));
  return {
    hasRewarded: Player !== null,
    showRewarded: () =>
      new Promise((resolve) => {
        if (!Player) return resolve('failed');
        usePlayback.setState({
          finish(result) {
            usePlayback.setState({ finish: null });
            resolve(result);
          },
        });
      }),
    Overlay() {
      const { finish } = usePlayback();
      return Player && finish && <RewardedVideo Player={Player} onFinish={finish} />;
    },
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  player: { flex: 1, justifyContent: 'center' },
  hint: { padding: SPACING.lg, textAlign: 'center' },
});
