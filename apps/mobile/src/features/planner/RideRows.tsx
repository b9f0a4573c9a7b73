import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { StopTimelineRow } from '../../components/StopTimeline';
import { Touchable } from '../../components/Touchable';
import { getName, joinDetails } from '../../i18n/names';
import { TOUCH_TARGET } from '../../theme/tokens';
import { formatClockTime } from '../../time/time';
import { BookButton } from '../booking/BookButton';
import { formatFare, formatRideName } from './planText';
import type { Leg } from './queries';

interface Props {
  leg: Leg;
  ride: Schemas['LegRide'];
  onPress: () => void;
}

/** What lies between boarding and alighting: the vehicle, its fare, and its stops on request. */
export function RideRows({ leg, ride, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { colorHex } = ride.route;
  const tracks = { trackAbove: colorHex, trackBelow: colorHex };
  const intermediateStops = leg.stops.slice(1, -1);
  const facts = joinDetails(t, [
    t('planner.stops', { count: leg.stops.length - 1 }),
    leg.fare?.isIncluded ? t('planner.fareIncluded') : formatFare(t, leg.fare),
    ride.platform && t('rail.platform', { platform: ride.platform }),
  ]);
  return (
    <>
      <StopTimelineRow {...tracks}>
        <Touchable onPress={onPress} style={styles.target}>
          <Row wraps>
            <LineBadge label={formatRideName(t, ride)} colorHex={colorHex} />
            <AppText variant="secondary" color="onSurface">
              {t('common.toward', { name: getName(t, ride.headsign) })}
            </AppText>
          </Row>
        </Touchable>
        <Row isSpread wraps style={styles.facts}>
          <Touchable
            aria-expanded={isExpanded}
            disabled={intermediateStops.length === 0}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.target}
          >
            <Row gap="xs">
              <AppText variant="secondary">{facts}</AppText>
              {intermediateStops.length > 0 && (
                <Icon
                  icon={isExpanded ? ChevronUp : ChevronDown}
                  size={16}
                  color="onSurfaceVariant"
                />
              )}
            </Row>
          </Touchable>
          {ride.route.operator && ride.trainNo && (
            <BookButton
              variant="link"
              operator={ride.route.operator}
              routeId={ride.route.id}
              trainNo={ride.trainNo}
              serviceDate={ride.serviceDate}
              originStopId={leg.fromId}
              destinationStopId={leg.toId}
              departureTime={leg.departAt}
            />
          )}
        </Row>
      </StopTimelineRow>
      {isExpanded &&
        intermediateStops.map((stop, index) => (
          <StopTimelineRow
            key={index}
            {...tracks}
            leading={<AppText variant="secondary">{formatClockTime(stop.arriveAt)}</AppText>}
          >
            <AppText variant="secondary">{getName(t, stop)}</AppText>
          </StopTimelineRow>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The two lines sit closer than their touch targets, which overlap their neighbours' padding.
  target: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  facts: { marginTop: -12, marginBottom: -8 },
});
