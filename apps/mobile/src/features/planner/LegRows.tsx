import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { CallStatusPill } from '../../components/CallStatusPill';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { StopTimelineRow } from '../../components/StopTimeline';
import { formatDistance } from '../../geo/distance';
import { getName, joinDetails } from '../../i18n/names';
import { TOUCH_TARGET } from '../../theme/tokens';
import { formatDuration } from '../../time/format';
import { formatClockTime } from '../../time/time';
import { formatRideName, getDurationMin } from './planText';
import type { Leg } from './queries';

type Ride = Schemas['LegRide'];

interface StopProps {
  stop: Schemas['LegStop'] | undefined;
  time: string;
  color: string;
  trackAbove?: string;
  trackBelow?: string;
  boardedRide?: Ride;
}

export function PlanStopRow({
  stop,
  time,
  color,
  boardedRide,
  ...tracks
}: StopProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StopTimelineRow
      leading={<AppText variant="title">{formatClockTime(time)}</AppText>}
      nodeColor={color}
      {...tracks}
    >
      <Row isSpread wraps>
        <AppText variant="title">{stop && getName(t, stop)}</AppText>
        {boardedRide && <CallStatusPill call={boardedRide} />}
      </Row>
    </StopTimelineRow>
  );
}

export function RideRow({
  leg,
  ride,
  onPress,
}: {
  leg: Leg;
  ride: Ride;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colorHex } = ride.route;
  return (
    <StopTimelineRow trackAbove={colorHex} trackBelow={colorHex} onPress={onPress}>
      <Row isSpread style={styles.ride}>
        <Row wraps style={styles.fill}>
          <LineBadge label={formatRideName(t, ride)} colorHex={colorHex} />
          <AppText variant="secondary">
            {joinDetails(t, [
              t('common.toward', { name: getName(t, ride.headsign) }),
              t('planner.stops', { count: leg.stops.length - 1 }),
              ride.platform && t('rail.platform', { platform: ride.platform }),
            ])}
          </AppText>
        </Row>
        <Icon icon={ChevronRight} size={16} color="onSurfaceVariant" />
      </Row>
    </StopTimelineRow>
  );
}

/** The walk, if any, and the wait between two rides. */
export function TransferRow({
  walk,
  waitMin,
}: {
  walk: Leg | undefined;
  waitMin: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StopTimelineRow trackAbove="dotted" trackBelow="dotted">
      <Row>
        <Icon icon={walk ? Footprints : Hourglass} size={14} color="onSurfaceVariant" />
        <AppText variant="secondary">
          {joinDetails(t, [
            walk &&
              t('planner.walkDuration', { duration: formatDuration(t, getDurationMin(walk)) }),
            walk && t('planner.approximately', { distance: formatDistance(t, walk.distanceM) }),
            waitMin > 0 && t('planner.wait', { duration: formatDuration(t, waitMin) }),
          ])}
        </AppText>
      </Row>
    </StopTimelineRow>
  );
}

const styles = StyleSheet.create({ ride: { minHeight: TOUCH_TARGET }, fill: { flex: 1 } });
