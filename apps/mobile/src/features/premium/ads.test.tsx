import { act, screen, userEvent } from '@testing-library/react-native';

import { useDevState } from '../../../dev/fakes/devState';
import { useFakeStore } from '../../../dev/fakes/premiumServices';
import { toTime } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { useDrive } from '../freeway/store';
import { createVideoAds } from './createVideoAds';
import { useEntitlement } from './entitlement';

const VIDEO_DURATION_MS = 5000;

function queryAd() {
  return screen.queryByRole('button', { name: /^Ad, / });
}

async function startVideo() {
  await renderApp('more');
  await userEvent.press(await screen.findByRole('button', { name: /^Remove ads today/ }));
}

// The tests run in Los Angeles, where 08:00 on 8 March in Taipei is still 7 March.
test.each([
  ['2027-03-07T23:59:00-08:00', false],
  ['2027-03-08T00:00:00-08:00', true],
])('after the video, at %s the ad is shown: %s', async (time, isShown) => {
  await startVideo();
  await advanceTime(VIDEO_DURATION_MS);

  jest.setSystemTime(new Date(time));
  await advanceTime(1000);

  expect(queryAd() !== null).toBe(isShown);
});

test('closing the video early grants nothing', async () => {
  await startVideo();

  await userEvent.press(await screen.findByRole('button', { name: 'Close the video' }));
  await advanceTime(VIDEO_DURATION_MS);

  expect(useEntitlement.getState().adFreeUntil).toBeNull();
});

test('a playback failure grants nothing and says so', async () => {
  await startVideo();

  await act(async () => useDevState.setState({ isConnected: false }));

  expect(await screen.findByText('The video didn’t finish, so ads stay on')).toBeOnTheScreen();
  expect(useEntitlement.getState().adFreeUntil).toBeNull();
});

test('without a video the offer is hidden', async () => {
  await renderApp('more', { services: { ads: createVideoAds(null) } });

  expect(queryAd()).toBeOnTheScreen();
  expect(screen.queryByText(/Watch a video/)).toBeNull();
});

test('Premium has no ad', async () => {
  useFakeStore.setState({ status: 'active' });

  await renderApp('more');

  expect(await screen.findByText(/^Subscribed/)).toBeOnTheScreen();
  expect(queryAd()).toBeNull();
});

test('a drive hides the ad', async () => {
  await renderApp('more');
  expect(queryAd()).toBeOnTheScreen();

  const drive = { id: 'drive', startedAt: toTime('08:00'), points: [], levelOverride: null };
  await act(async () => useDrive.setState({ drive }));

  expect(queryAd()).toBeNull();
});
