import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatClockTime, getMinutesBetween, type Instant } from '../time/time';
import { useClockValue } from '../time/useClockValue';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** From this many minutes ahead, a clock time is easier to use than a countdown. */
export const MAX_COUNTDOWN_MIN = 60;

interface Props {
  time: Instant;
  isLive: boolean;
  variant?: 'time' | 'hero';
}

/** Minutes until `time`: with the live mark, or in grey if it comes from the timetable. */
export function CountdownText({ time, isLive, variant = 'time' }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = useClockValue((nowMs) => Math.max(getMinutesBetween(nowMs, time), 0));
  const color = isLive ? 'onSurface' : 'onSurfaceVariant';
  const isCountdown = minutes < MAX_COUNTDOWN_MIN;
  return (
    <Row gap="xs">
      <Row gap="xs" style={styles.number}>
        <AppText variant={variant} color={color}>
          {isCountdown ? minutes || '<1' : formatClockTime(time)}
        </AppText>
        {isCountdown && (
          <AppText variant={variant === 'hero' ? 'header' : 'label'} color={color}>
            {t('time.minuteUnit')}
          </AppText>
        )}
      </Row>
      {isLive && <Icon icon={Rss} size={variant === 'hero' ? 16 : 12} color="success" />}
    </Row>
  );
}

const styles = StyleSheet.create({ number: { alignItems: 'baseline' } });
