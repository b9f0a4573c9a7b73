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
import { SPACING } from '../../theme/tokens';
import { formatRelativeDate } from '../../time/format';
import { formatIsoDate, getMinutesBetween } from '../../time/time';
import { useClockValue } from '../../time/useClockValue';
import { LegBar } from './LegBar';
import { formatPlanDuration, formatPlanFacts, formatRideName, formatTimeSpan } from './planText';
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
  const labels = plan.labels.map((label) => t(`planner.labels.${label}`));
  const sentence = joinPhrases(t, [
    formatTimeSpan(plan),
    formatPlanDuration(t, plan),
    ...labels,
    ...rides.map((ride) => formatRideName(t, ride)),
    formatPlanFacts(t, plan),
    departure,
  ]);
  return (
    <Card>
      <Touchable aria-label={sentence} onPress={onPress} style={styles.content}>
        <Row isSpread wraps>
          <Row wraps style={styles.times}>
            <AppText variant="header">{formatTimeSpan(plan)}</AppText>
            {labels.map((label) => (
              <StatusPill key={label} tone="primary" label={label} />
            ))}
          </Row>
          <AppText variant="title">{formatPlanDuration(t, plan)}</AppText>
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
  times: { flexShrink: 1 },
});
