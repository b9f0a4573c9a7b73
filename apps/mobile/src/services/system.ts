import type { ComponentType } from 'react';

export interface CommandKeyListenerProps {
  /** Receives the lower-case letter or digit pressed with ⌘ or Ctrl; returns whether it was used. */
  onKey: (key: string) => boolean;
}

export interface Shortcut {
  name: string;
  /** The deep link that it opens, without the scheme. It also identifies the shortcut. */
  path: string;
}

export interface AssistantStation extends Shortcut {
  operatorName: string;
  synonyms: string[];
  /** Set for a favourite, whose name then works inside a phrase. It keeps the saved direction. */
  favoritePath: string | undefined;
}

/** What Siri and the launcher offer. */
export interface SystemShortcuts {
  /** Whether the assistant can ask for a station by name. Only Siri can. */
  acceptsStations: boolean;
  setStations: (stations: AssistantStation[]) => Promise<void>;
  setShortcuts: (shortcuts: Shortcut[]) => Promise<void>;
  /** Reports each invocation, the launching one included; returns the unsubscribe function. */
  subscribe: (listener: (path: string) => void) => () => void;
}

export interface WidgetDeparture {
  /** From this instant the departure is hidden. */
  expiresAtMs: number;
  time: string;
  description: string;
  status: string;
}

/** Every text is final, because a widget runs without the app's translations. */
export interface WidgetBoard {
  id: string;
  url: string;
  title: string;
  badge: string;
  badgeColorHex: string;
  badgeTextColorHex: string;
  updatedText: string;
  departures: WidgetDeparture[];
}

export interface WidgetContent {
  boards: WidgetBoard[];
  /** Shown when no board, or no departure, remains. */
  emptyText: string;
  emptyUrl: string;
}

export interface HomeWidgets {
  update: (content: WidgetContent, nowMs: number) => void;
  /** The system calls `refresh` now and then while the app is in the background. */
  setBackgroundRefresh: (refresh: () => Promise<void>) => void;
}

export interface SystemServices {
  CommandKeyListener: ComponentType<CommandKeyListenerProps>;
  shortcuts: SystemShortcuts;
  /** Null on a device without a home screen. */
  widgets: HomeWidgets | null;
}
