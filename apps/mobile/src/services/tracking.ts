import type { PermissionStatus, Position } from './location';

export interface PositionFix extends Position {
  timeMs: number;
  /** Each of these is null when the device does not know it. */
  accuracyM: number | null;
  speedKmh: number | null;
  headingDeg: number | null;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface PositionStream {
  /**
   * Reports a fix every few seconds, with the screen locked too, until the returned function is
   * called. It needs location permission. Android shows `notice` while anyone is subscribed.
   */
  subscribe: (notice: NotificationText, listener: (fix: PositionFix) => void) => () => void;
}

export interface AppNotification extends NotificationText {
  /** A notification replaces a shown or scheduled one with the same ID. */
  id: string;
  /** The deep link's path that a tap opens, such as `tracking`. */
  path: string;
}

/** The methods that deliver return at once and take effect in the order of their calls. */
export interface Notifications {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** False while Android may postpone a scheduled notification. */
  canScheduleExactly: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
  show: (notification: AppNotification) => void;
  /** The system shows it at `atMs`, whether or not the app is running. */
  schedule: (notification: AppNotification, atMs: number) => void;
  /** Shows a scheduled notification now, unless the system already has. */
  showIfPending: (notification: AppNotification) => void;
  cancelScheduled: (id: string) => void;
}

export interface Speech {
  speak: (text: string, languageTag: 'zh-TW' | 'en-US') => void;
}

/** Everything that the lock screen draws, so that it needs no JavaScript afterwards. */
export interface CountdownContent {
  badge: string;
  badgeColorHex: string;
  badgeTextColorHex: string;
  title: string;
  detail: string;
  /** The target as a sentence, such as "Departs 08:14". */
  timeText: string;
  /** The target as `HH:mm`. It replaces the countdown from `staleAtMs`. */
  clockText: string;
  staleText: string;
  startAtMs: number;
  targetAtMs: number;
  staleAtMs: number;
  endAtMs: number;
  path: string;
}

export interface LiveCountdown {
  /** Starts the one countdown, or updates it. */
  show: (content: CountdownContent) => void;
  end: () => void;
}

export interface TrackingServices {
  positionStream: PositionStream;
  notifications: Notifications;
  speech: Speech;
  liveCountdown: LiveCountdown;
}
