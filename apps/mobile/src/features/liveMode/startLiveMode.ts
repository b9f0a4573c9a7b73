import type { TFunction } from 'i18next';

import { createApiClient } from '../../api/client';
import { getName } from '../../i18n/names';
import type { Services } from '../../services/services';
import type { CountdownContent } from '../../services/tracking';
import { isPremium, useEntitlement } from '../premium/entitlement';
import { getTranslator } from '../settings/getTranslator';
import { clearAlerts, syncAlerts, type TimedAlert } from '../tracking/alertDelivery';
import { forecastLegs } from '../tracking/forecast';
import { BUS_HANDOVER_MS } from '../tracking/rideFeeds';
import { runWhilePresent } from '../tracking/runWhilePresent';
import { getTripState, useActiveTrip, useTripProgress } from '../tracking/store';
import { getItemAt } from '../tracking/trip';
import { BOARDING_LEAD_MS } from '../tracking/tripAlerts';
import { describeBoardingAlert } from '../tracking/tripText';
import { describePinCountdown, describeTripCountdown, getCountdownEndMs } from './countdownContent';
import { findNextDeparture, getPinPath, removePin, usePin, type Pin } from './pin';
import { loadStationUpdate, loadVehicleUpdate, type PinUpdate } from './pinFeeds';

const REFRESH_INTERVAL_MS = 30_000;

function getEndMs(startedAtMs: number, nowMs: number): number {
  return getCountdownEndMs(startedAtMs, isPremium(useEntitlement.getState(), nowMs));
}

/** A vehicle's pin outlasts the countdown's limit, because its boarding alert must still fire. */
function isPinOver(pin: Pin, nowMs: number): boolean {
  if (pin.target.type === 'station') return nowMs >= getEndMs(pin.startedAtMs, nowMs);
  return !findNextDeparture(pin, nowMs);
}

function listPinAlerts(t: TFunction, pin: Pin, nowMs: number): TimedAlert[] {
  const departure = findNextDeparture(pin, nowMs);
  if (pin.target.type === 'station' || !departure) return [];
  const path = getPinPath(pin.target);
  if (departure.isCancelled) {
    const title = t('tracking.alerts.cancelled', { name: getName(t, departure.badge) });
    return [{ id: `${pin.id}:cancelled`, title, body: getName(t, pin.stop), path, dueAtMs: nowMs }];
  }
  const dueAtMs = departure.departAtMs - BOARDING_LEAD_MS;
  const text = describeBoardingAlert(t, { ...departure, stop: pin.stop }, Math.max(dueAtMs, nowMs));
  return [{ ...text, id: `${pin.id}:boarding`, path, dueAtMs }];
}

interface Countdown {
  content: CountdownContent;
  /** When it would end if there were no limit. */
  finishAtMs: number;
}

/** The pin's countdown if there is one, else the trip's. */
function describeCountdown(t: TFunction, nowMs: number): Countdown | null {
  const { pin } = usePin.getState();
  const departure = pin && findNextDeparture(pin, nowMs);
  if (pin && departure && nowMs < getEndMs(pin.startedAtMs, nowMs)) {
    return {
      content: describePinCountdown(t, pin, departure, getEndMs(pin.startedAtMs, nowMs)),
      finishAtMs: pin.target.type === 'station' ? Infinity : departure.departAtMs,
    };
  }
  const state = getTripState();
  if (!state || nowMs >= getEndMs(state.trip.startedAtMs, nowMs)) return null;
  return {
    content: describeTripCountdown(t, state, nowMs, getEndMs(state.trip.startedAtMs, nowMs)),
    finishAtMs: getItemAt(forecastLegs(state.trip, state.progress), -1).arriveAtMs,
  };
}

/** The notice is scheduled ahead, so a countdown that finishes within the limit must have none. */
function listLimitNotices(t: TFunction, { content, finishAtMs }: Countdown): TimedAlert[] {
  const { endAtMs, path } = content;
  if (finishAtMs <= endAtMs) return [];
  const text = { title: t('tracking.live.ended'), body: t('tracking.live.endedBody') };
  return [{ ...text, id: `countdown:${endAtMs}`, path, dueAtMs: endAtMs }];
}

async function refreshPin(services: Services, pin: Pin): Promise<void> {
  const { target } = pin;
  const [api, nowMs] = [createApiClient(services), services.clock.getNow()];
  const [departure] = pin.departures;
  let update: PinUpdate | undefined;
  if (target.type === 'station') update = await loadStationUpdate(api, target, nowMs);
  else if (
    departure &&
    (target.type === 'train' || departure.departAtMs - nowMs > BUS_HANDOVER_MS)
  ) {
    update = await loadVehicleUpdate(api, target, departure, nowMs);
  }
  if (update?.departures.length && usePin.getState().pin?.id === pin.id) {
    usePin.setState({ pin: { ...pin, ...update } });
  }
}

/** Keeps the lock screen's countdown, and a pinned vehicle's boarding alert, up to date. */
export function startLiveMode(services: Services): () => void {
  const { clock, liveCountdown } = services;
  let shownJson: string | undefined;
  let refreshedAtMs = -Infinity;

  const update = (): void => {
    const [t, nowMs] = [getTranslator(), clock.getNow()];
    const { pin } = usePin.getState();
    if (pin && isPinOver(pin, nowMs)) return removePin();
    if (pin && Math.abs(nowMs - refreshedAtMs) >= REFRESH_INTERVAL_MS) {
      refreshedAtMs = nowMs;
      // After a failure the last times stay, and the countdown shows their age.
      refreshPin(services, pin).catch(() => undefined);
    }
    if (pin) syncAlerts(services, 'pin', listPinAlerts(t, pin, nowMs), nowMs);
    else clearAlerts(services, 'pin', nowMs);

    const countdown = describeCountdown(t, nowMs);
    if (countdown) syncAlerts(services, 'countdown', listLimitNotices(t, countdown), nowMs);
    else clearAlerts(services, 'countdown', nowMs);
    const content = countdown?.content ?? null;
    if (JSON.stringify(content) === shownJson) return;
    shownJson = JSON.stringify(content);
    if (content) liveCountdown.show(content);
    else liveCountdown.end();
  };

  const startTicks = (): (() => void) => clock.subscribe(() => update());
  const stopFunctions = [
    usePin.subscribe(update),
    useActiveTrip.subscribe(update),
    useTripProgress.subscribe(update),
    runWhilePresent(usePin, ({ pin }) => pin?.id ?? null, startTicks),
    runWhilePresent(useActiveTrip, ({ trip }) => trip, startTicks),
  ];
  update();
  return () => stopFunctions.forEach((stop) => stop());
}
