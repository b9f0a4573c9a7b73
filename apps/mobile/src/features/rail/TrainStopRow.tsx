import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallStatusPill, describeCallStatus } from '../../components/CallStatusPill';
import { LineBadge, OperatorBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { StopTimelineRow } from '../../components/StopTimeline';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useAppTheme } from '../../theme/theme';
import { formatDate } from '../../time/format';
import { formatClockTime, formatIsoDate, getMinutesBetween } from '../../time/time';
import { getExpectedTime } from './calls';
import { CallTime } from './CallTime';
import { getVehicleStopIndex, type Train, type TrainStop } from './trainProgress';

// After a shorter stop, one time is enough.
const LONG_DWELL_MIN = 3;

interface Props {
  train: Train;
  stop: TrainStop;
  isHighlighted: boolean;
  onPress: () => void;
}

export function TrainStopRow({ train, stop, isHighlighted, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { position, stops, route } = train;
  const getTrackColor = (toward: TrainStop | undefined): string | undefined =>
    toward &&
    (toward.hasPassed || toward.status === 'cancelled' ? colors.outlineVariant : route.colorHex);
  const time = getExpectedTime(stop);
  const arrivalTime = stop.estimatedArrivalTime ?? stop.scheduledArrivalTime;
  const platform = stop.platform && t('rail.platform', { platform: stop.platform });
  const note = joinDetails(t, [
    formatIsoDate(time) !== train.serviceDate && formatDate(t, time),
    getMinutesBetween(arrivalTime, time) >= LONG_DWELL_MIN &&
      t('rail.train.arrival', { time: formatClockTime(arrivalTime) }),
  ]);
  const status = stop.hasPassed ? t('rail.train.passed') : describeCallStatus(t, stop).label;
  const hasVehicle = position && getVehicleStopIndex(train) === stop.stopIndex;
  return (
    <StopTimelineRow
      leading={<CallTime call={stop} variant="title" isDimmed={stop.hasPassed} />}
      trackAbove={stop.stopIndex === 0 ? undefined : getTrackColor(stop)}
      trackBelow={getTrackColor(stops[stop.stopIndex + 1])}
      nodeColor={getTrackColor(stop)}
      vehicle={hasVehicle ? { icon: TrainFront, isAtStop: position.isAtStop } : undefined}
      isHighlighted={isHighlighted}
      accessibilityLabel={joinPhrases(t, [
        getName(t, stop),
        formatClockTime(time),
        note,
        status,
        platform,
      ])}
      onPress={onPress}
    >
      <Row isSpread wraps>
        <View style={styles.names}>
          <AppText
            variant={stop.hasPassed ? 'body' : 'title'}
            color={stop.hasPassed ? 'onSurfaceVariant' : 'onSurface'}
          >
            {getName(t, stop)}
          </AppText>
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </View>
        <Row wraps gap="xs" style={styles.names}>
          {stop.status === 'cancelled' && <CallStatusPill call={stop} />}
          {platform && isHighlighted ? (
            <StatusPill tone="neutral" label={platform} />
          ) : (
            !stop.hasPassed && <InterchangeBadges stop={stop} />
          )}
        </Row>
      </Row>
    </StopTimelineRow>
  );
}

/** A metro is named by its lines, and a railway by its operator. */
function InterchangeBadges({ stop }: { stop: TrainStop }): ReactElement {
  const routes = stop.interchangeRoutes;
  const railways = stop.interchangeOperators.filter(
    (operator) => !routes.some((route) => route.operator === operator),
  );
  return (
    <>
      {routes.map((route) => (
        <LineBadge key={route.id} label={route.shortNameEn} colorHex={route.colorHex} />
      ))}
      {railways.map((operator) => (
        <OperatorBadge key={operator} operator={operator} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ names: { flexShrink: 1 } });
