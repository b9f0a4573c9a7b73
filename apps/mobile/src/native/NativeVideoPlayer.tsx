import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../features/premium/createVideoAds';

/** Plays `url` once, without controls, so that it cannot be skipped to its end. */
export function NativeVideoPlayer({
  url,
  onProgress,
  onFinish,
}: VideoPlayerProps & { url: string }): ReactElement {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = 0.5;
    newPlayer.play();
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.duration > 0) onProgress(Math.max(Math.ceil(player.duration - currentTime), 0));
  });
  useEventListener(player, 'playToEnd', () => onFinish('completed'));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFinish('failed');
  });
  // The system pauses the video in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') player.play();
    });
    return () => subscription.remove();
  }, [player]);
  return <VideoView player={player} nativeControls={false} style={StyleSheet.absoluteFill} />;
}
