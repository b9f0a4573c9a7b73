import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CountdownText } from '../../components/CountdownText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { toMs } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import type { MetroDeparture } from './metroServices';

const ARRIVING_SEC = 20;

type Props = Pick<MetroDeparture, 'scheduledTime' | 'estimatedTime' | 'hasSeconds'>;

/** Seconds where the source gives them, otherwise minutes; "Arriving" needs live evidence. */
export function MetroCountdown({ scheduledTime, estimatedTime, hasSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  const waitSec = useClockValue((nowMs) =>
    estimatedTime ? Math.floor((toMs(estimatedTime) - nowMs) / 1000) : null,
  );
  if (waitSec !== null && waitSec < ARRIVING_SEC) {
    return <StatusPill tone="arriving" label={t('metro.arriving')} />;
  }
  if (waitSec === null || !hasSeconds) {
    return <CountdownText time={estimatedTime ?? scheduledTime} isLive={waitSec !== null} />;
  }
  return (
    <Row gap="xs">
      <AppText variant="time">
        {`${Math.floor(waitSec / 60)}:${String(waitSec % 60).padStart(2, '0')}`}
      </AppText>
      <Icon icon={Rss} size={12} color="success" />
    </Row>
  );
}
