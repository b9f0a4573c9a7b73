import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { DashedLeader } from '../../components/DashedLeader';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails, joinPhrases } from '../../i18n/names';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { SPACING, type Tone } from '../../theme/tokens';
import { formatDatedTime, formatDuration } from '../../time/format';
import { formatClockTime, getMinutesBetween } from '../../time/time';
import { formatFare } from '../planner/planText';
import type { BoardRowProps } from './BoardRow';
import { formatNonReservedCars, formatStoppingType } from './thsr';

const SEAT_TONES: Record<string, Tone> = {
  available: 'success',
  limited: 'warning',
  full: 'error',
};
// Below this window width, the destination and duration do not fit between the two times.
const MIN_INLINE_WIDTH = 360;
const RESERVED_CABINS = ['standard', 'business'] as const;
const CABINS = ['standard', 'business', 'nonReserved'] as const;

interface Props extends BoardRowProps {
  destination: Schemas['ThsrDestination'];
  onwardStop: Schemas['OnwardStop'];
}

export function ThsrRow({
  row,
  destination,
  onwardStop,
  nowMs,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const isStacked = useIsLargeText() || width < MIN_INLINE_WIDTH;
  const name = getName(t, destination);
  const train = [row.trainNo, formatStoppingType(t, row.stoppingType)].join(' ').trim();
  const duration = formatDuration(t, getMinutesBetween(row.scheduledTime, onwardStop.arrivalTime));
  const arrivalTime = formatClockTime(onwardStop.arrivalTime);
  const seats = RESERVED_CABINS.flatMap((cabin) => {
    const status = onwardStop[cabin];
    const tone = status && SEAT_TONES[status];
    if (!tone) return [];
    const label = t(`rail.thsr.seats.${status}`, { cabin: t(`fares.cabins.${cabin}`) });
    return [{ label, tone }];
  });
  const fares = CABINS.map((cabin) => {
    const amount = destination[`${cabin}Fare`];
    return (
      amount !== null &&
      t('fares.cabinFare', {
        cabin: t(`fares.cabins.${cabin}`),
        price: formatFare(t, { amount, isApproximate: false }),
      })
    );
  });
  const cars = formatNonReservedCars(t, row.nonReservedCars);
  const journey = <AppText variant="caption">{joinDetails(t, [name, duration])}</AppText>;
  return (
    <Touchable
      aria-label={joinPhrases(t, [
        `${getName(t, row.route)} ${train}`,
        formatDatedTime(t, row.scheduledTime, nowMs),
        t('rail.thsr.arrival', { name, time: arrivalTime }),
        duration,
        t('status.scheduled'),
        ...seats.map(({ label }) => label),
        cars,
        ...fares,
      ])}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <Row>
        <AppText variant="time" style={styles.time}>
          {formatClockTime(row.scheduledTime)}
        </AppText>
        <DashedLeader />
        {!isStacked && journey}
        {!isStacked && <DashedLeader />}
        <AppText variant="time" style={styles.time}>
          {arrivalTime}
        </AppText>
      </Row>
      {isStacked && journey}
      <Row wraps gap="xs" style={styles.badges}>
        <LineBadge label={train} colorHex={row.route.colorHex} />
        {seats.map((seat) => (
          <StatusPill key={seat.label} {...seat} />
        ))}
      </Row>
      {cars && <AppText variant="caption">{cars}</AppText>}
      <Row wraps style={styles.fares}>
        {fares.map(
          (fare) =>
            fare && (
              <AppText key={fare} variant="caption">
                {fare}
              </AppText>
            ),
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  time: { flexShrink: 0 },
  fares: { rowGap: 2 },
  badges: { marginVertical: SPACING.xs },
});
