import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { getStreetModeIcon } from './modeIcons';
import { formatRideName, formatRouteName, getDurationMin } from './planText';
import type { Plan } from './queries';

// A shorter ride has no room for its train number.
const LONG_RIDE_FRACTION = 0.4;

/** The legs side by side; rides share the spare width by duration. */
export function LegBar({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wraps gap="xs">
      {plan.legs.map((leg, index) => {
        const durationMin = getDurationMin(leg);
        const formatName =
          durationMin >= getDurationMin(plan) * LONG_RIDE_FRACTION
            ? formatRideName
            : formatRouteName;
        return leg.ride ? (
          <LineBadge
            key={index}
            label={formatName(t, leg.ride)}
            colorHex={leg.ride.route.colorHex}
            style={[styles.ride, { flexGrow: durationMin }]}
          />
        ) : (
          <Row key={index} style={styles.walk}>
            <Icon icon={getStreetModeIcon(leg.mode)} size={14} color="onSurfaceVariant" />
            <AppText variant="captionBold" color="onSurfaceVariant">
              {durationMin}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ ride: { minHeight: 28 }, walk: { columnGap: 1 } });
