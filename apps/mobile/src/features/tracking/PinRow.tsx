import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { usePinAction } from '../liveMode/usePinAction';

interface Props {
  target: Parameters<typeof usePinAction>[0];
  load: Parameters<typeof usePinAction>[1];
  title: string;
  onDone: () => void;
}

/** Pins a train's or a bus's countdown, or unpins it. */
export function PinRow({ target, load, title, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { isPinned, togglePin } = usePinAction(target, load);
  return (
    <ListRow
      icon={isPinned ? PinOff : Pin}
      title={isPinned ? t('tracking.live.unpin') : title}
      subtitle={isPinned ? undefined : t('tracking.live.pinHint')}
      trailing={false}
      onPress={() => {
        togglePin();
        onDone();
      }}
    />
  );
}
