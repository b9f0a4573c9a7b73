import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { IconButton } from '../../components/IconButton';
import type { StationTarget } from '../favorites/store';
import { loadStationUpdate } from '../liveMode/pinFeeds';
import { usePinAction } from '../liveMode/usePinAction';

interface Props {
  station: Schemas['Station'];
  direction?: StationTarget['direction'];
  destinationId?: string;
}

export function PinStationButton({ station, ...filters }: Props): ReactElement {
  const { t } = useTranslation();
  const target = { type: 'station', stopId: station.stopId, ...filters } as const;
  const { isPinned, togglePin } = usePinAction(target, async (api, nowMs) => ({
    stop: station,
    ...(await loadStationUpdate(api, target, nowMs)),
  }));
  return (
    <IconButton
      icon={Pin}
      label={t(isPinned ? 'tracking.live.unpin' : 'tracking.live.pin')}
      color={isPinned ? 'primary' : undefined}
      isFilled={isPinned}
      onPress={togglePin}
    />
  );
}
