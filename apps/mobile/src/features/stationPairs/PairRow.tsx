import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { CallStatusPill, describeCallStatus } from '../../components/CallStatusPill';
import { DashedLeader } from '../../components/DashedLeader';
import { LineBadge } from '../../components/LineBadge';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatClockTime } from '../../time/time';
import {
  formatFare,
  formatRideName,
  formatSpanDuration,
  formatTimeSpan,
  formatTransferCount,
} from '../planner/planText';

interface Props {
  plan: Schemas['PairPlan'];
  hasDeparted: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onSelectRide: (ride: Schemas['PairRide']) => void;
}

/** A direct train opens at once; a combination first lists its rides. */
export function PairRow({
  plan,
  hasDeparted,
  isExpanded,
  onToggle,
  onSelectRide,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const [firstRide] = plan.rides;
  const directRide = plan.rides.length === 1 ? firstRide : undefined;
  const timeColor = hasDeparted ? 'onSurfaceVariant' : 'onSurface';
  const liveRide = !hasDeparted && firstRide?.status !== 'scheduled' ? firstRide : undefined;
  const facts = joinDetails(t, [
    hasDeparted && t('planner.departed'),
    firstRide?.headwayMin && t('stationPairs.approximateTimes'),
    formatTransferCount(t, plan.transferCount),
    formatFare(t, plan.fare),
  ]);
  const sentence = joinPhrases(t, [
    formatTimeSpan(plan),
    formatSpanDuration(t, plan),
    ...plan.rides.map((ride) => formatRideName(t, ride)),
    facts,
    liveRide && describeCallStatus(t, liveRide).label,
    plan.isOvertaken && t('stationPairs.overtaken'),
  ]);
  return (
    <View>
      <Touchable
        aria-label={sentence}
        aria-expanded={directRide ? undefined : isExpanded}
        onPress={() => (directRide ? onSelectRide(directRide) : onToggle())}
        style={styles.row}
      >
        {isStacked ? (
          <Row wraps>
            <AppText variant="time" color={timeColor}>
              {formatTimeSpan(plan)}
            </AppText>
            <AppText variant="caption">{formatSpanDuration(t, plan)}</AppText>
          </Row>
        ) : (
          <Row>
            <AppText variant="time" color={timeColor}>
              {formatClockTime(plan.departAt)}
            </AppText>
            <DashedLeader />
            <AppText variant="caption">{formatSpanDuration(t, plan)}</AppText>
            <DashedLeader />
            <AppText variant="time" color={timeColor}>
              {formatClockTime(plan.arriveAt)}
            </AppText>
          </Row>
        )}
        <Row isSpread wraps>
          <Row wraps gap="xs" style={styles.badges}>
            {plan.rides.map((ride, index) => (
              <LineBadge
                key={index}
                label={formatRideName(t, ride)}
                colorHex={ride.route.colorHex}
              />
            ))}
            {liveRide && <CallStatusPill call={liveRide} />}
            {plan.isOvertaken && <StatusPill tone="neutral" label={t('stationPairs.overtaken')} />}
          </Row>
          <AppText variant="secondary">{facts}</AppText>
        </Row>
      </Touchable>
      {isExpanded &&
        plan.rides.map((ride, index) => (
          <ListRow
            key={index}
            leading={<LineBadge label={formatRideName(t, ride)} colorHex={ride.route.colorHex} />}
            title={`${getName(t, ride.fromStop)} → ${getName(t, ride.toStop)}`}
            subtitle={formatTimeSpan(ride)}
            onPress={() => onSelectRide(ride)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  badges: { flexShrink: 1 },
});
