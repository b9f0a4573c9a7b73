import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { createElement, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { getName, joinDetails } from '../../i18n/names';
import { getTextColorOn } from '../../theme/contrast';
import { BRAND_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import { formatDuration } from '../../time/format';
import { formatClockTime } from '../../time/time';
import { getModeIcon } from '../history/modeIcons';
import { countStopsLeft, locateRider, type LegForecast } from './forecast';
import { getTravelledShare } from './legPath';
import { getFirstStop, getLastStop, isRailLeg, type Trip } from './trip';
import {
  formatBoardingStop,
  formatInstruction,
  getBoarding,
  getRoundedMinutes,
  isWaitingToBoard,
} from './tripText';

interface Props {
  trip: Trip;
  current: LegForecast;
  isEstimated: boolean;
  nowMs: number;
}

function useHeadline(
  current: LegForecast,
  nowMs: number,
): { count: number | null; unit: string; detail: string } {
  const { t } = useTranslation();
  const { leg, departAtMs, arriveAtMs } = current;
  if (isWaitingToBoard(current, nowMs)) {
    return {
      count: getRoundedMinutes(departAtMs - nowMs),
      unit: t('tracking.minutesToDeparture'),
      detail: joinDetails(t, [
        formatBoardingStop(t, getBoarding(current)),
        t('tracking.departsAt', { time: formatClockTime(departAtMs) }),
      ]),
    };
  }
  const minutes = getRoundedMinutes(arriveAtMs - Math.max(nowMs, departAtMs));
  const instruction = formatInstruction(t, current, nowMs);
  if (!leg.ride) return { count: minutes, unit: t('time.minuteUnit'), detail: instruction };
  const count = countStopsLeft(current, nowMs);
  const stop = getName(t, getLastStop(leg));
  if (count === 0) return { count: null, unit: instruction, detail: stop };
  return {
    count,
    unit: t('tracking.stopsToGo', { count }),
    detail: joinDetails(t, [stop, t('tracking.about', { duration: formatDuration(t, minutes) })]),
  };
}

/** One bar per leg, as wide as the leg is long in time. */
function TripProgressBar({
  trip,
  current,
  nowMs,
  color,
}: Omit<Props, 'isEstimated'> & { color: string }): ReactElement {
  const currentShare = getTravelledShare(current.leg, locateRider(current, nowMs));
  return (
    <Row gap="xs" aria-hidden style={styles.progress}>
      {trip.legs.map((leg, legIndex) => {
        const share = leg === current.leg ? currentShare : Number(legIndex < current.legIndex);
        const flex = getRoundedMinutes(getLastStop(leg).arriveAtMs - getFirstStop(leg).departAtMs);
        return (
          <View key={legIndex} style={[styles.legBar, { flex }]}>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity: 0.35 }]} />
            <View style={{ flex: 1, width: `${share * 100}%`, backgroundColor: color }} />
          </View>
        );
      })}
    </Row>
  );
}

/** The current leg, in its line's colour. */
export function LegCard({ trip, current, isEstimated, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { count, unit, detail } = useHeadline(current, nowMs);
  const { ride, mode } = current.leg;
  const backgroundColor = ride?.colorHex ?? BRAND_COLORS.background;
  const color = getTextColorOn(backgroundColor);
  return (
    <View accessible style={[styles.card, { backgroundColor }]}>
      <Row isSpread wraps>
        <Row wraps style={styles.shrink}>
          {ride ? (
            <View style={[styles.badge, { backgroundColor: color }]}>
              <AppText variant="label" style={{ color: backgroundColor }}>
                {getName(t, ride.badge)}
              </AppText>
            </View>
          ) : (
            createElement(getModeIcon(mode), { size: 20, color })
          )}
          <AppText variant="title" style={{ color }}>
            {ride
              ? t('common.toward', { name: getName(t, ride.headsign) })
              : t(`history.modes.${mode}`)}
          </AppText>
        </Row>
        {isEstimated && (
          <Row gap="xs" style={[styles.pill, { borderColor: color }]}>
            <SatelliteDish size={13} color={color} />
            <AppText variant="captionBold" style={{ color }}>
              {t(isRailLeg(current.leg) ? 'tracking.estimated' : 'tracking.weakSignal')}
            </AppText>
          </Row>
        )}
      </Row>
      <Row gap="xs" wraps style={styles.headline}>
        {count !== null && (
          <AppText variant="hero" style={{ color }}>
            {count}
          </AppText>
        )}
        <AppText variant={count === null ? 'screenTitle' : 'header'} style={{ color }}>
          {unit}
        </AppText>
      </Row>
      <AppText variant="header" style={{ color }}>
        {detail}
      </AppText>
      <TripProgressBar trip={trip} current={current} nowMs={nowMs} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  shrink: { flexShrink: 1 },
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.badge },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  headline: { alignItems: 'baseline', marginTop: SPACING.md },
  progress: { marginTop: SPACING.lg },
  legBar: { minWidth: 14, height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
