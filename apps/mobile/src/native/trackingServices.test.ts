import '../../test/libraryMocks/tracking';

import { setIsAudioActiveAsync } from 'expo-audio';
import * as Location from 'expo-location';
import * as ExpoSpeech from 'expo-speech';
import * as TaskManager from 'expo-task-manager';
import { createLiveActivity } from 'expo-widgets';
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { listTexts, loadWidgetRuntime } from '../../test/widgetRuntime';
import type { CountdownContent } from '../services/tracking';
import { CountdownActivity } from './CountdownActivity';
import { createIosCountdown } from './liveActivity';
import { createAndroidCountdown, createNativeNotifications } from './notifications';
import { createNativePositionStream } from './positionStream';
import { createNativeSpeech } from './speech';

jest.mock('expo-location');

const NOW_MS = Date.parse('2027-03-08T08:00:00+08:00');
const ALERT = { id: 'stop', title: 'Get off', body: 'Hsinchu', path: 'tracking' };
const COUNTDOWN: CountdownContent = {
  badge: 'Local 123',
  badgeColorHex: '#1B4F9C',
  badgeTextColorHex: '#FFFFFF',
  title: 'To Hsinchu',
  detail: 'Taipei',
  timeText: 'Departs 08:23',
  clockText: '08:23',
  staleText: 'Updated 08:00',
  startAtMs: NOW_MS,
  targetAtMs: NOW_MS + 23 * 60_000,
  staleAtMs: NOW_MS + 600_000,
  endAtMs: NOW_MS + 3600_000,
  path: 'tracking',
};
const notifeeModule = NativeModules.NotifeeApiModule;
const flushCalls = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(NOW_MS);
});

describe('position stream', () => {
  const notice = { title: 'To Hsinchu', body: 'Tracking' };
  const runTask = (data: object) => jest.mocked(TaskManager.defineTask).mock.calls[0][1]({ data });

  beforeEach(() => jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true));

  test('a fix has its speed in km/h, and null for an unknown heading', async () => {
    const listener = jest.fn();
    createNativePositionStream().subscribe(notice, listener);
    const coords = { latitude: 25, longitude: 121, accuracy: 8, speed: 10, heading: -1 };

    await runTask({ locations: [{ coords, timestamp: 5 }] });

    expect(listener.mock.calls).toEqual([
      [{ lat: 25, lon: 121, timeMs: 5, accuracyM: 8, speedKmh: 36, headingDeg: null }],
    ]);
  });

  test('updates stop only after the last subscriber leaves', async () => {
    const stream = createNativePositionStream();
    const [stopTrip, stopDrive] = [jest.fn(), jest.fn()].map((listener) =>
      stream.subscribe(notice, listener),
    );
    stopTrip();
    await flushCalls();
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

    stopDrive();
    await flushCalls();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('a task that nobody subscribes to after a launch stops itself', async () => {
    createNativePositionStream();
    await jest.advanceTimersByTimeAsync(16_000);

    await runTask({ locations: [] });
    await flushCalls();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  test.each([
    [60_000, 60_000],
    [-5000, 1000],
  ])('an alert due in %i ms is triggered in %i ms', async (dueMs, expectedMs) => {
    createNativeNotifications().schedule(ALERT, NOW_MS + dueMs);
    await flushCalls();

    expect(notifeeModule.createTriggerNotification.mock.calls).toMatchObject([
      [{ id: 'stop', title: 'Get off' }, { timestamp: NOW_MS + expectedMs }],
    ]);
  });

  test('an alert that the system has shown is not shown again', async () => {
    createNativeNotifications().showIfPending(ALERT);
    await flushCalls();

    expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  });

  test('a refusal is a blocked permission', async () => {
    notifeeModule.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: 0,
      android: {},
    });

    expect(await createNativeNotifications().getPermission()).toBe('blocked');
  });

  test('a tap opens the deep link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    createNativeNotifications();

    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: 1,
      detail: { notification: { data: { path: 'plan?origin=TRA%3A1' } } },
    });
    await flushCalls();

    expect(openUrl).toHaveBeenCalledWith('daohang://plan?origin=TRA%3A1');
  });
});

if (Platform.OS === 'android') {
  test('a postponed alarm is shown at once', async () => {
    notifeeModule.getTriggerNotificationIds.mockResolvedValueOnce(['stop']);

    createNativeNotifications().showIfPending(ALERT);
    await flushCalls();

    expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('the countdown is an ongoing chronometer that times out at its limit', async () => {
    createAndroidCountdown().show(COUNTDOWN);
    await flushCalls();

    expect(notifeeModule.displayNotification.mock.calls[0][0].android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: COUNTDOWN.targetAtMs,
      timeoutAfter: 3600_000,
    });
  });

  test('the system replaces the countdown with its stale form', async () => {
    createAndroidCountdown().show(COUNTDOWN);
    await flushCalls();

    expect(notifeeModule.createTriggerNotification.mock.calls).toMatchObject([
      [
        {
          id: 'countdown',
          body: 'Departs 08:23<br>Updated 08:00',
          android: { showChronometer: false },
        },
        { timestamp: COUNTDOWN.staleAtMs },
      ],
    ]);
  });
} else {
  describe('Live Activity', () => {
    async function showOver(shownPath: string) {
      const activity = { getProps: () => ({ path: shownPath }), update: jest.fn(), end: jest.fn() };
      const countdown = createIosCountdown();
      const factory = jest.mocked(createLiveActivity).mock.results[0].value;
      factory.getInstances.mockReturnValue([activity]);
      countdown.show(COUNTDOWN);
      await flushCalls();
      return { activity, factory };
    }

    test('one that survived a relaunch is updated', async () => {
      const { activity, factory } = await showOver('tracking');

      expect(activity.update).toHaveBeenCalledWith(COUNTDOWN, {
        staleDate: new Date(COUNTDOWN.staleAtMs),
      });
      expect(factory.start).not.toHaveBeenCalled();
    });

    test('one with another link is replaced', async () => {
      const { activity, factory } = await showOver('stations/TRA:1000');

      expect(activity.end).toHaveBeenCalledWith('immediate');
      expect(factory.start.mock.calls[0][1].url).toBe('daohang://tracking');
    });
  });

  describe('Live Activity layout, in the widget runtime', () => {
    let renderLayout;
    beforeAll(() => void (renderLayout = loadWidgetRuntime('ios')), 180_000);

    test('a current countdown is a timer that the system runs', () => {
      const { banner, compactTrailing } = renderLayout(CountdownActivity, COUNTDOWN, {});

      expect(listTexts(banner)).toEqual(['Local 123', 'To Hsinchu', 'Taipei', 'Departs 08:23']);
      expect(compactTrailing.props.timerInterval.upper).toBe(COUNTDOWN.targetAtMs);
    });

    test('a stale countdown is a clock time with a stale mark', () => {
      const layout = renderLayout(CountdownActivity, COUNTDOWN, { isStale: true });

      expect(listTexts(layout.banner).slice(-2)).toEqual(['08:23', 'Updated 08:00']);
      expect(JSON.stringify(layout)).not.toContain('timerInterval');
    });
  });

  test('speech holds the audio session only until it is done', async () => {
    createNativeSpeech().speak('下一站下車', 'zh-TW');
    await flushCalls();

    jest.mocked(ExpoSpeech.speak).mock.calls[0][1].onDone();
    await flushCalls();

    expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [false]]);
  });
}

test('speech uses the given language', async () => {
  createNativeSpeech().speak('下一站下車', 'zh-TW');
  await flushCalls();

  expect(jest.mocked(ExpoSpeech.speak).mock.calls).toMatchObject([
    ['下一站下車', { language: 'zh-TW' }],
  ]);
});
