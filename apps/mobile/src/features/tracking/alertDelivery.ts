/** Keeps the system's scheduled notifications in step with a list of alerts, each shown once. */
import { create } from 'zustand';

import type { Services } from '../../services/services';
import type { AppNotification } from '../../services/tracking';
import { createPersistedStore } from '../../storage/persistedStore';
import { getTranslator } from '../settings/getTranslator';
import { speakIfEnabled } from './voice';

const MERGE_WINDOW_MS = 30_000;
// Each fix moves an estimate a little; a smaller move is not worth a call to the system.
const RESCHEDULE_THRESHOLD_MS = 5000;
// After a relaunch, an alert that the system showed long ago is not worth speaking.
const MAX_ANNOUNCEMENT_AGE_MS = 60_000;

export interface TimedAlert extends AppNotification {
  dueAtMs: number;
}

/** One notification for alerts that coincide. It has the first one's ID, title and time. */
interface MergedAlert extends TimedAlert {
  alertIds: string[];
}

interface DeliveryState {
  scheduled: MergedAlert[];
  deliveredIds: string[];
}

type AlertSource = 'trip' | 'pin' | 'countdown';
type DeliveryServices = Pick<Services, 'notifications' | 'speech' | 'haptics'>;

const NO_DELIVERIES: DeliveryState = { scheduled: [], deliveredIds: [] };

export const useAlertDelivery = createPersistedStore<Record<AlertSource, DeliveryState>>({
  name: 'alertDelivery',
  version: 1,
  initialState: { trip: NO_DELIVERIES, pin: NO_DELIVERIES, countdown: NO_DELIVERIES },
});

/** The alert that the app itself shows, which is the only one when notifications are denied. */
export const useAlertBanner = create<{ alert: AppNotification | null }>(() => ({ alert: null }));

function mergeAlerts(alerts: TimedAlert[], nowMs: number): MergedAlert[] {
  const merged: MergedAlert[] = [];
  for (const alert of [...alerts].sort((first, second) => first.dueAtMs - second.dueAtMs)) {
    const last = merged.at(-1);
    if (!last || alert.dueAtMs - Math.max(last.dueAtMs, nowMs) > MERGE_WINDOW_MS) {
      merged.push({ ...alert, alertIds: [alert.id] });
      continue;
    }
    last.alertIds.push(alert.id);
    if (alert.title !== last.title) last.body += `\n${alert.title}\n${alert.body}`;
  }
  return merged;
}

function isEquivalent(scheduled: MergedAlert, alert: MergedAlert): boolean {
  return (
    scheduled.alertIds.join() === alert.alertIds.join() &&
    scheduled.title === alert.title &&
    scheduled.body === alert.body &&
    Math.abs(scheduled.dueAtMs - alert.dueAtMs) < RESCHEDULE_THRESHOLD_MS
  );
}

function announceAlert({ speech, haptics }: DeliveryServices, alert: AppNotification): void {
  useAlertBanner.setState({ alert });
  haptics.play('warning');
  speakIfEnabled(speech, getTranslator(), `${alert.title}\n${alert.body}`);
}

/** `alerts` is everything that `source` still expects; a scheduled alert not in it is cancelled. */
export function syncAlerts(
  services: DeliveryServices,
  source: AlertSource,
  alerts: TimedAlert[],
  nowMs: number,
): void {
  const { notifications } = services;
  const state = useAlertDelivery.getState()[source];
  const elapsed = state.scheduled.filter(({ dueAtMs }) => dueAtMs <= nowMs);
  const pending = state.scheduled.filter(({ dueAtMs }) => dueAtMs > nowMs);
  const deliveredIds = [...state.deliveredIds, ...elapsed.flatMap(({ alertIds }) => alertIds)];
  const merged = mergeAlerts(
    alerts.filter(({ id }) => !deliveredIds.includes(id)),
    nowMs,
  );
  const overdue = merged.filter(({ dueAtMs }) => dueAtMs <= nowMs);
  const scheduled = merged
    .filter(({ dueAtMs }) => dueAtMs > nowMs)
    .map((alert) => pending.find((old) => isEquivalent(old, alert)) ?? alert);
  const obsolete = pending.filter(({ id }) => !merged.some((alert) => alert.id === id));
  const changed = scheduled.filter((alert) => !pending.includes(alert));
  if (elapsed.length + overdue.length + obsolete.length + changed.length === 0) return;

  deliveredIds.push(...overdue.flatMap(({ alertIds }) => alertIds));
  useAlertDelivery.setState({ [source]: { scheduled, deliveredIds } });
  obsolete.forEach(({ id }) => notifications.cancelScheduled(id));
  for (const alert of elapsed) {
    notifications.showIfPending(alert);
    if (nowMs - alert.dueAtMs <= MAX_ANNOUNCEMENT_AGE_MS) announceAlert(services, alert);
  }
  for (const alert of overdue) {
    notifications.show(alert);
    announceAlert(services, alert);
  }
  changed.forEach((alert) => notifications.schedule(alert, alert.dueAtMs));
}

/** Cancels what `source` has scheduled and forgets what it has delivered. */
export function clearAlerts(services: DeliveryServices, source: AlertSource, nowMs: number): void {
  syncAlerts(services, source, [], nowMs);
  if (useAlertDelivery.getState()[source].deliveredIds.length > 0) {
    useAlertDelivery.setState({ [source]: NO_DELIVERIES });
  }
}
