import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useApiClient, type ApiClient } from '../../api/client';
import { showMessage } from '../../components/MessageBar';
import type { Named } from '../../i18n/names';
import { useServices } from '../../services/services';
import { isPinned, removePin, usePin, type PinTarget } from './pin';
import type { PinUpdate } from './pinFeeds';

interface PinAction {
  isPinned: boolean;
  togglePin: () => void;
}

/** `load` fetches the stop's name and its first departures. */
export function usePinAction(
  target: PinTarget,
  load: (api: ApiClient, nowMs: number) => Promise<PinUpdate & { stop: Named }>,
): PinAction {
  const { t } = useTranslation();
  const { clock, haptics, notifications } = useServices();
  const api = useApiClient();
  const isTargetPinned = usePin(({ pin }) => isPinned(pin, target));

  const addPin = async (): Promise<void> => {
    const { stop, ...update } = await load(api, clock.getNow());
    if (update.departures.length === 0)
      return showMessage({ text: t('tracking.live.noDeparture') });
    const permission = await notifications.requestPermission();
    const { nameZh, nameEn } = stop;
    const startedAtMs = clock.getNow();
    usePin.setState({
      pin: { id: randomUUID(), target, stop: { nameZh, nameEn }, startedAtMs, ...update },
    });
    haptics.play('success');
    showMessage({
      text: t(permission === 'granted' ? 'tracking.live.pinned' : 'tracking.live.pinnedInApp'),
    });
  };
  return {
    isPinned: isTargetPinned,
    togglePin() {
      if (isTargetPinned) removePin();
      else addPin().catch(() => showMessage({ text: t('tracking.requestFailed') }));
    },
  };
}
