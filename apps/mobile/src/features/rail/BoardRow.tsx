import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CallStatusPill, describeCallStatus } from '../../components/CallStatusPill';
import { MAX_COUNTDOWN_MIN } from '../../components/CountdownText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { formatDatedTime } from '../../time/format';
import { getMinutesBetween } from '../../time/time';
import { getExpectedTime, type Departure } from './calls';
import { CallTime } from './CallTime';

export interface BoardRowProps {
  row: Departure;
  nowMs: number;
  /** The train is open in a tablet's second column. */
  isSelected: boolean;
  onPress: () => void;
}

export function BoardRow({
  row,
  isArrival,
  nowMs,
  isSelected,
  onPress,
}: BoardRowProps & { isArrival: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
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
    row.requiresTicket && t('rail.ticketRequired'),
  ]);
  return (
    <Touchable
      aria-label={sentence}
      onPress={onPress}
      style={[
        styles.row,
        isStacked && styles.stackedRow,
        isSelected && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <CallTime call={row} variant="time" />
      <View style={[styles.train, !isStacked && styles.fill]}>
        <Row isSpread wraps={isStacked}>
          <AppText variant="title">{title}</AppText>
          <View>
            <CallStatusPill call={row} />
          </View>
        </Row>
        <Row wraps style={styles.details}>
          <LineBadge label={getName(t, row.route)} colorHex={row.route.colorHex} />
          <AppText variant="secondary" style={styles.number}>
            {joinDetails(t, [
              row.trainNo,
              row.via ? t(`rail.shortVia.${row.via}`) : t(`rail.directions.${row.direction}`),
            ])}
          </AppText>
          {row.platform && (
            <AppText variant="caption">
              {t('rail.shortPlatform', { platform: row.platform })}
            </AppText>
          )}
        </Row>
        {row.requiresTicket && (
          <Row gap="xs">
            <Icon icon={Ticket} size={13} color="onSurfaceVariant" />
            <AppText variant="caption">{t('rail.ticketRequired')}</AppText>
          </Row>
        )}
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
  train: { gap: 3 },
  fill: { flex: 1 },
  details: { columnGap: 6, rowGap: 2 },
  number: { flexGrow: 1 },
});
