import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MAX_COUNTDOWN_MIN } from '../../components/CountdownText';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { joinDetails, joinPhrases } from '../../i18n/names';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime } from '../../time/format';
import { formatClockTime, getMinutesBetween } from '../../time/time';
import { useClockValue, useCurrentMinute } from '../../time/useClockValue';
import { getExpectedTime } from '../rail/calls';
import { CrowdingBar, describeCrowding } from './CrowdingBar';
import { MetroCountdown } from './MetroCountdown';
import {
  formatHeadway,
  formatServiceTitle,
  hasDepartureLeft,
  hasExactTime,
  isInService,
  type MetroDeparture,
  type MetroService,
} from './metroServices';

interface Props {
  service: MetroService;
  departures: MetroDeparture[];
  isSelected: boolean;
  onPress: () => void;
}

/** The next train to one destination. Selected, it also lists the trains after it. */
export function ServiceRow({ service, departures, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isStacked = useIsLargeText();
  const minuteMs = useCurrentMinute();
  const exactDepartures = departures.filter(hasExactTime);
  const nextIndex = useClockValue((nowMs) =>
    exactDepartures.findIndex((departure) => !hasDepartureLeft(departure, nowMs)),
  );
  const upcoming = nextIndex < 0 ? [] : exactDepartures.slice(nextIndex);
  const [next, following] = upcoming;
  const nextText = useClockValue((nowMs) => describeNext(t, service, next, nowMs));
  const note = useClockValue((nowMs) => formatNote(t, service, next, following, nowMs));
  const title = formatServiceTitle(t, service);
  const hours = formatServiceHours(t, service);
  const laterTimes = upcoming
    .slice(1)
    .map((departure) => formatDatedTime(t, getExpectedTime(departure), minuteMs));
  const laterText =
    isSelected &&
    laterTimes.length > 0 &&
    t('metro.laterTimes', { times: joinDetails(t, laterTimes) });
  return (
    <Touchable
      aria-selected={isSelected}
      aria-label={joinPhrases(t, [
        service.isExpress && t('metro.express'),
        title,
        nextText,
        note,
        hours,
        next?.crowding && describeCrowding(t, next.crowding),
        laterText,
      ])}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={[styles.summary, isStacked && styles.stackedSummary]}>
        <View style={!isStacked && styles.fill}>
          <Row wraps>
            <AppText variant="title">{title}</AppText>
            {service.isExpress && (
              <LineBadge label={t('metro.express')} colorHex={service.route.colorHex} />
            )}
          </Row>
          {hours && <AppText variant="caption">{hours}</AppText>}
        </View>
        <View style={[styles.times, isStacked && styles.stackedTimes]}>
          {next ? <MetroCountdown {...next} /> : <StatusPill tone="neutral" label={nextText} />}
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </View>
      </View>
      {next?.crowding && <CrowdingBar levels={next.crowding} />}
      {laterText && (
        <AppText variant="label" color="primary">
          {laterText}
        </AppText>
      )}
    </Touchable>
  );
}

function formatServiceHours(t: TFunction, service: MetroService): string | null {
  const { firstTrainTime, lastTrainTime } = service;
  return (
    firstTrainTime &&
    lastTrainTime &&
    joinDetails(t, [
      t('metro.firstTrain', { time: formatClockTime(firstTrainTime) }),
      t('metro.lastTrain', { time: formatClockTime(lastTrainTime) }),
    ])
  );
}

function describeNext(
  t: TFunction,
  service: MetroService,
  next: MetroDeparture | undefined,
  nowMs: number,
): string {
  if (!next) {
    if (!isInService(service, nowMs)) return t('metro.notInService');
    return service.headway ? formatHeadway(t, service.headway) : t('metro.noTimes');
  }
  const minutes = Math.max(getMinutesBetween(nowMs, getExpectedTime(next)), 0);
  return joinPhrases(t, [
    minutes < MAX_COUNTDOWN_MIN
      ? t('time.inMinutes', { count: minutes })
      : formatDatedTime(t, getExpectedTime(next), nowMs),
    next.estimatedTime && t('status.live'),
  ]);
}

/** The line under the countdown: whether it is scheduled, and what follows it. */
function formatNote(
  t: TFunction,
  service: MetroService,
  next: MetroDeparture | undefined,
  following: MetroDeparture | undefined,
  nowMs: number,
): string {
  if (!next) return '';
  if (getMinutesBetween(nowMs, getExpectedTime(next)) >= MAX_COUNTDOWN_MIN) {
    return t('metro.nextService');
  }
  const minutes = following && getMinutesBetween(nowMs, getExpectedTime(following));
  const hasFollowing = minutes !== undefined && minutes < MAX_COUNTDOWN_MIN;
  return joinDetails(t, [
    !next.estimatedTime && t('status.scheduled'),
    hasFollowing && t('metro.following', { minutes: Math.max(minutes, 0) }),
    !hasFollowing && service.headway && formatHeadway(t, service.headway),
    next.scheduledTime === service.lastTrainTime && t('metro.isLastTrain'),
  ]);
}

const styles = StyleSheet.create({
  row: { minHeight: 62, gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedSummary: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  fill: { flex: 1 },
  times: { maxWidth: '50%', alignItems: 'flex-end', gap: 2 },
  stackedTimes: { maxWidth: '100%', alignItems: 'flex-start' },
});
