import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallStatusPill, describeCallStatus } from '../../components/CallStatusPill';
import { MAX_COUNTDOWN_MIN } from '../../components/CountdownText';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime } from '../../time/format';
import { getMinutesBetween } from '../../time/time';
import { getExpectedTime, type Departure } from './calls';
import { CallTime } from './CallTime';

interface Props {
  row: Departure;
  isArrival: boolean;
  nowMs: number;
  onPress: () => void;
}

export function BoardRow({ row, isArrival, nowMs, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const title = isArrival
    ? t('rail.from', { name: getName(t, row.origin) })
    : t('common.toward', { name: getName(t, row.destination) });
  const platform = row.platform && t('rail.platform', { platform: row.platform });
  const minutes = getMinutesBetween(nowMs, getExpectedTime(row));
  const sentence = joinPhrases(t, [
    `${getName(t, row.route)} ${row.trainNo}`,
    title,
    formatDatedTime(t, getExpectedTime(row), nowMs),
    row.status !== 'cancelled' &&
      minutes < MAX_COUNTDOWN_MIN &&
      t('time.inMinutes', { count: minutes }),
    describeCallStatus(t, row).label,
    row.estimatedTime && t('status.live'),
    platform,
  ]);
  return (
    <Touchable
      aria-label={sentence}
      onPress={onPress}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <CallTime call={row} variant="time" />
      <View style={[styles.train, !isStacked && styles.fill]}>
        <AppText variant="title">{title}</AppText>
        <Row wraps style={styles.details}>
          <LineBadge label={getName(t, row.route)} colorHex={row.route.colorHex} />
          <AppText variant="secondary">
            {joinDetails(t, [
              row.trainNo,
              row.via ? t(`rail.via.${row.via}`) : t(`rail.directions.${row.direction}`),
            ])}
          </AppText>
        </Row>
      </View>
      <View style={[styles.status, isStacked && styles.stackedStatus]}>
        <CallStatusPill call={row} />
        {platform && <AppText variant="caption">{platform}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xs },
  train: { gap: 2 },
  fill: { flex: 1 },
  details: { columnGap: 6 },
  status: { alignItems: 'flex-end', gap: 3 },
  stackedStatus: { alignItems: 'flex-start' },
});
