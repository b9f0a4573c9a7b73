/** The only importer of notifee: alerts on both platforms, and Android's countdown. */
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import type { PermissionStatus } from '../services/location';
import type {
  AppNotification,
  CountdownContent,
  LiveCountdown,
  Notifications,
} from '../services/tracking';
import { createCallQueue } from './callQueue';
import { createDeepLink } from './deepLink';

const COUNTDOWN_ID = 'countdown';
// notifee rejects a trigger time that is not in the future.
const MIN_TRIGGER_LEAD_MS = 1000;
// The drawable is written by plugins/withTracking.ts.
const ANDROID_DEFAULTS = {
  smallIcon: 'notification_icon',
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default' },
};

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'blocked' : 'granted';
}

async function canScheduleExactly(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Android renders a notification's text as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

async function buildAlert({ id, title, body, path }: AppNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: i18n.t('tracking.channels.alerts'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    ...(Platform.OS === 'android' && {
      android: {
        ...ANDROID_DEFAULTS,
        channelId,
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body || title) },
      },
    }),
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}

async function displayNow(notification: Notification): Promise<void> {
  if (notification.id) await notifee.cancelTriggerNotification(notification.id);
  await notifee.displayNotification(notification);
}

async function displayAt(notification: Notification, atMs: number): Promise<void> {
  // Without the permission, notifee drops an exact alarm instead of postponing it.
  const type = (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(atMs, Date.now() + MIN_TRIGGER_LEAD_MS),
    alarmManager: { type },
  });
}

async function openNotification(notification: Notification | undefined): Promise<void> {
  const path = notification?.data?.path;
  if (typeof path === 'string') await Linking.openURL(createDeepLink(path));
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) await openNotification(detail.notification);
}

export function createNativeNotifications(): Notifications {
  const enqueue = createCallQueue('notifications');
  notifee.onForegroundEvent((event) => enqueue(() => handleEvent(event)));
  notifee.onBackgroundEvent(handleEvent);
  return {
    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    show: (notification) => enqueue(async () => displayNow(await buildAlert(notification))),
    schedule: (notification, atMs) =>
      enqueue(async () => displayAt(await buildAlert(notification), atMs)),
    showIfPending: (notification) =>
      enqueue(async () => {
        // iOS is never late, and its list of pending IDs can lag behind a delivery.
        if (Platform.OS !== 'android') return;
        const pendingIds = await notifee.getTriggerNotificationIds();
        if (pendingIds.includes(notification.id)) await displayNow(await buildAlert(notification));
      }),
    cancelScheduled: (id) => enqueue(() => notifee.cancelTriggerNotification(id)),
  };
}

/** The countdown as it is shown at `shownAtMs`: ticking, or with a clock time once it is stale. */
async function buildCountdown(content: CountdownContent, shownAtMs: number): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'countdown',
    name: i18n.t('tracking.channels.countdown'),
    importance: AndroidImportance.DEFAULT,
    vibration: false,
  });
  const isStale = shownAtMs >= content.staleAtMs;
  return {
    id: COUNTDOWN_ID,
    title: escapeText(`${content.badge} ${content.title}`),
    subtitle: escapeText(content.detail),
    body: escapeText(isStale ? `${content.timeText}\n${content.staleText}` : content.timeText),
    data: { path: content.path },
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      color: content.badgeColorHex,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      timeoutAfter: Math.max(content.endAtMs - shownAtMs, MIN_TRIGGER_LEAD_MS),
      ...(!isStale && {
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: content.targetAtMs,
      }),
    },
  };
}

/** An ongoing notification, which a scheduled one with its ID replaces when it becomes stale. */
export function createAndroidCountdown(): LiveCountdown {
  const enqueue = createCallQueue('countdown');
  return {
    show: (content) =>
      enqueue(async () => {
        const nowMs = Date.now();
        await displayNow(await buildCountdown(content, nowMs));
        if (nowMs < content.staleAtMs && content.staleAtMs < content.endAtMs) {
          await displayAt(await buildCountdown(content, content.staleAtMs), content.staleAtMs);
        }
      }),
    end: () => enqueue(() => notifee.cancelNotification(COUNTDOWN_ID)),
  };
}
