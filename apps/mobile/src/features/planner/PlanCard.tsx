import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallStatusPill } from '../../components/CallStatusPill';
import { Card } from '../../components/Card';
import { MAX_COUNTDOWN_MIN } from '../../components/CountdownText';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { joinPhrases } from '../../i18n/names';
import { useDetailParams } from '../../navigation/columns';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatRelativeDate } from '../../time/format';
import { formatIsoDate, getMinutesBetween } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { LegBar } from './LegBar';
import { formatSpanDuration, formatPlanFacts, formatRideName, formatTimeSpan } from './planText';
import type { Plan } from './queries';

export function PlanCard({ plan, onPress }: { plan: Plan; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const departure = useClockValue((nowMs) => {
    const minutes = getMinutesBetween(nowMs, plan.departAt);
    if (minutes < -1) return t('planner.departed');
    if (minutes < 1) return t('time.now');
    if (minutes < MAX_COUNTDOWN_MIN) return t('planner.leavesIn', { minutes });
    return formatIsoDate(plan.departAt) === formatIsoDate(nowMs)
      ? null
      : formatRelativeDate(t, plan.departAt, nowMs);
  });
  const rides = plan.legs.flatMap(({ ride }) => (ride ? [ride] : []));
  const delayedRide = rides.find(({ status }) => status === 'delayed');
  const labels = plan.labels.map((label) => t(`planner.labels.${label}`, '')).filter(Boolean);
  const sentence = joinPhrases(t, [
    formatTimeSpan(plan),
    formatSpanDuration(t, plan),
    ...labels,
    ...rides.map((ride) => formatRideName(t, ride)),
    formatPlanFacts(t, plan),
    departure,
  ]);
  const { colors } = useAppTheme();
  const isSelected = useDetailParams('PlanDetail')?.planId === plan.id;
  const isStacked = useIsLargeText();
  const duration = (
    <AppText variant="title" style={styles.duration}>
      {formatSpanDuration(t, plan)}
    </AppText>
  );
  return (
    <Card style={isSelected && { borderColor: colors.primary }}>
      <Touchable aria-label={sentence} onPress={onPress} style={styles.content}>
        <Row isSpread style={styles.heading}>
          <Row wraps style={styles.times}>
            <AppText variant="header">{formatTimeSpan(plan)}</AppText>
            {labels.map((label) => (
              <StatusPill key={label} tone="primary" label={label} />
            ))}
            {isStacked && duration}
          </Row>
          {!isStacked && duration}
        </Row>
        <LegBar plan={plan} />
        <Row isSpread wraps>
          <Row wraps style={styles.times}>
            <AppText variant="caption">{formatPlanFacts(t, plan)}</AppText>
            {delayedRide && <CallStatusPill call={delayedRide} />}
          </Row>
          {departure && (
            <AppText variant="captionBold" color="success">
              {departure}
            </AppText>
          )}
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: 14 },
  heading: { alignItems: 'flex-start' },
  times: { flexShrink: 1 },
  duration: { flexShrink: 0, marginTop: 2 },
});
