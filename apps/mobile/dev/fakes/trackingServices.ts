import type { PermissionStatus } from '../../src/services/location';
import type {
  AppNotification,
  CountdownContent,
  Notifications,
  PositionFix,
  TrackingServices,
} from '../../src/services/tracking';
import { createPersistedStore } from '../../src/storage/persistedStore';
import { devClock } from './devServer';

type TimedNotification = AppNotification & { atMs: number };

interface FakeSystemState {
  notificationPermission: PermissionStatus;
  scheduled: TimedNotification[];
  delivered: TimedNotification[];
  spokenTexts: string[];
  countdown: CountdownContent | null;
}

/** The simulated operating system. Like a real one, it outlives the app. */
export const useFakeSystem = createPersistedStore<FakeSystemState>({
  name: 'devSystem',
  version: 1,
  initialState: {
    notificationPermission: 'undetermined',
    scheduled: [],
    delivered: [],
    spokenTexts: [],
    countdown: null,
  },
});

const fixListeners = new Set<(fix: PositionFix) => void>();

export function isPositionStreamActive(): boolean {
  return fixListeners.size > 0;
}

/** Reports one fix. It defaults to the current time and to 10 m of accuracy. */
export function emitFix(fix: Pick<PositionFix, 'lat' | 'lon'> & Partial<PositionFix>): void {
  const defaults = { timeMs: devClock.getNow(), accuracyM: 10, speedKmh: null, headingDeg: null };
  [...fixListeners].forEach((listener) => listener({ ...defaults, ...fix }));
}

/** Reports `fixes` one every `intervalMs`; returns a function that stops early. */
export function playFixes(fixes: Parameters<typeof emitFix>[0][], intervalMs: number): () => void {
  const remainingFixes = [...fixes];
  const timer = setInterval(() => {
    const fix = remainingFixes.shift();
    if (fix) emitFix(fix);
    else clearInterval(timer);
  }, intervalMs);
  return () => clearInterval(timer);
}

/** Delivers the scheduled notifications whose time has come, as the system would have by now. */
export function deliverDueNotifications(): void {
  const { scheduled, delivered, notificationPermission } = useFakeSystem.getState();
  const due = scheduled.filter(({ atMs }) => atMs <= devClock.getNow());
  if (due.length === 0) return;
  useFakeSystem.setState({
    scheduled: scheduled.filter((notification) => !due.includes(notification)),
    delivered: notificationPermission === 'granted' ? [...delivered, ...due] : delivered,
  });
}

function cancelScheduled(id: string): void {
  deliverDueNotifications();
  useFakeSystem.setState(({ scheduled }) => ({
    scheduled: scheduled.filter((notification) => notification.id !== id),
  }));
}

function scheduleNotification(notification: AppNotification, atMs: number): void {
  cancelScheduled(notification.id);
  useFakeSystem.setState(({ scheduled }) => ({
    scheduled: [...scheduled, { ...notification, atMs }],
  }));
  deliverDueNotifications();
}

const fakeNotifications: Notifications = {
  getPermission: async () => useFakeSystem.getState().notificationPermission,
  async requestPermission() {
    if (useFakeSystem.getState().notificationPermission === 'blocked') return 'blocked';
    useFakeSystem.setState({ notificationPermission: 'granted' });
    return 'granted';
  },
  canScheduleExactly: async () => true,
  openExactAlarmSettings: async () => undefined,
  show: (notification) => scheduleNotification(notification, devClock.getNow()),
  schedule: scheduleNotification,
  showIfPending: deliverDueNotifications,
  cancelScheduled,
};

export function createFakeTrackingServices(): TrackingServices {
  return {
    positionStream: {
      subscribe(_notice, listener) {
        fixListeners.add(listener);
        return () => void fixListeners.delete(listener);
      },
    },
    notifications: fakeNotifications,
    speech: {
      speak: (text) =>
        useFakeSystem.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] })),
    },
    liveCountdown: {
      show: (countdown) => useFakeSystem.setState({ countdown }),
      end: () => useFakeSystem.setState({ countdown: null }),
    },
  };
}
