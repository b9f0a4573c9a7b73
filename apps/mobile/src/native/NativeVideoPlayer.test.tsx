import '../../test/libraryMocks/premium';

import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { NativeVideoPlayer } from './NativeVideoPlayer';
import { createNativePremiumServices } from './premiumServices';

async function emitPlayerEvent(eventName: string, payload?: object) {
  const listeners = new Map();
  const addListener = (name: string, listener: unknown) => {
    listeners.set(name, listener);
    return { remove: jest.fn() };
  };
  jest.mocked(useVideoPlayer).mockReturnValue({ duration: 30, addListener });
  const callbacks = { onProgress: jest.fn(), onFinish: jest.fn() };
  await render(<NativeVideoPlayer url="https://example.test/ad.mp4" {...callbacks} />);
  listeners.get(eventName)(payload);
  return callbacks;
}

test('progress is the remaining whole seconds', async () => {
  const { onProgress } = await emitPlayerEvent('timeUpdate', { currentTime: 10.4 });

  expect(onProgress).toHaveBeenCalledWith(20);
});

test('playing to the end completes', async () => {
  expect((await emitPlayerEvent('playToEnd')).onFinish).toHaveBeenCalledWith('completed');
});

test('a playback error fails', async () => {
  const { onFinish } = await emitPlayerEvent('statusChange', { status: 'error' });

  expect(onFinish).toHaveBeenCalledWith('failed');
});

test('without a configured URL there is no rewarded video', () => {
  expect(createNativePremiumServices().ads.hasRewarded).toBe(false);
});
