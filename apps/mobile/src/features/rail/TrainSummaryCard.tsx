import Crosshair from 'lucide-react-native/icons/crosshair';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallStatusPill } from '../../components/CallStatusPill';
import { Card } from '../../components/Card';
import { CountdownText, MAX_COUNTDOWN_MIN } from '../../components/CountdownText';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { getName } from '../../i18n/names';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { getMinutesBetween } from '../../time/time';
import { useClockValue, useCurrentMinute } from '../../time/useClockValue';
import { getExpectedTime } from './calls';
import {
  findCountdownStop,
  getVehicleStopIndex,
  type Train,
  type TrainStop,
} from './trainProgress';

interface Props {
  train: Train;
  riderStopIndex: number | undefined;
}

export function TrainSummaryCard({ train, riderStopIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const stop = findCountdownStop(train, riderStopIndex, useCurrentMinute());
  if (train.phase === 'cancelled' || stop?.status === 'cancelled') {
    const isPartial = stop && train.phase !== 'cancelled';
    return (
      <Card style={styles.card}>
        <AppText variant="header" color="error">
          {isPartial
            ? t('rail.train.skipsStation', { name: getName(t, stop) })
            : t('rail.train.cancelled')}
        </AppText>
      </Card>
    );
  }
  if (!stop) {
    return (
      <Card style={styles.card}>
        <AppText variant="header" color="onSurfaceVariant">
          {t('rail.train.finished', { name: getName(t, train.destination) })}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row isSpread wraps={isStacked}>
        <StopCountdown stop={stop} isLast={stop === train.stops.at(-1)} />
        <View style={[styles.status, isStacked && styles.stackedStatus]}>
          <CallStatusPill call={stop} />
          <PositionSummary train={train} />
        </View>
      </Row>
    </Card>
  );
}

function StopCountdown({ stop, isLast }: { stop: TrainStop; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const time = getExpectedTime(stop);
  const isCountdown = useClockValue((nowMs) => getMinutesBetween(nowMs, time) < MAX_COUNTDOWN_MIN);
  const captionKey = `${isLast ? 'arrives' : 'departs'}${isCountdown ? 'In' : 'At'}` as const;
  return (
    <View accessible style={styles.countdown}>
      <AppText variant="secondary">
        {t(`rail.train.${captionKey}`, { name: getName(t, stop) })}
      </AppText>
      <CountdownText time={time} isLive={stop.estimatedTime !== null} variant="hero" />
    </View>
  );
}

function PositionSummary({ train }: { train: Train }): ReactElement {
  const { t } = useTranslation();
  const { position, stops } = train;
  const previous = position && stops[position.stopIndex];
  const next = stops[getVehicleStopIndex(train) ?? -1];
  if (!position || !previous || !next)
    return <AppText variant="secondary">{t('rail.train.notStarted')}</AppText>;
  return (
    <>
      <AppText variant="secondary" style={styles.segment}>
        {position.isAtStop
          ? t('rail.train.atStation', { name: getName(t, next) })
          : `${getName(t, previous)} → ${getName(t, next)}`}
      </AppText>
      {position.source === 'reported' ? (
        <StatusPill icon={Rss} tone="success" label={t('rail.train.reported')} />
      ) : (
        <StatusPill icon={Crosshair} tone="neutral" label={t('rail.train.estimated')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  countdown: { flexShrink: 1 },
  status: { flexShrink: 1, alignItems: 'flex-end', gap: SPACING.xs },
  stackedStatus: { width: '100%', alignItems: 'flex-start' },
  segment: { textAlign: 'right' },
});
