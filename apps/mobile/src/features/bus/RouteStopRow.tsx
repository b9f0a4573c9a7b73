import Bus from 'lucide-react-native/icons/bus';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LineBadge, OperatorBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { SkeletonBar } from '../../components/SkeletonList';
import { StatusPill } from '../../components/StatusPill';
import { StopTimelineRow } from '../../components/StopTimeline';
import { formatDistance } from '../../geo/distance';
import { getName, joinPhrases, pickText } from '../../i18n/names';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { BusStatusBox } from './BusStatusBox';
import type { RouteRow } from './routeRows';
import { useBusStatus } from './useBusStatus';

const STATUS_WIDTH = 86;

interface Props {
  row: RouteRow;
  colorHex: string;
  isFirst: boolean;
  isLast: boolean;
  isHighlighted: boolean;
  isLoading: boolean;
  /** Given for the stop nearest to the rider. */
  distanceM?: number;
  onPress: () => void;
}

export function RouteStopRow(props: Props): ReactElement {
  const { row, colorHex, isFirst, isLast, isHighlighted, isLoading, distanceM, onPress } = props;
  const { stop, vehicles } = row;
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isStacked = useIsLargeText();
  const status = useBusStatus(row.estimate);
  const distance = distanceM !== undefined && formatDistance(t, distanceM);
  const statusBox = isLoading ? (
    <SkeletonBar width="100%" height={36} />
  ) : (
    <BusStatusBox status={status} />
  );
  return (
    <StopTimelineRow
      leading={!isStacked && statusBox}
      leadingWidth={isStacked ? 0 : STATUS_WIDTH}
      trackAbove={isFirst ? undefined : colorHex}
      trackBelow={isLast ? undefined : colorHex}
      nodeColor={colorHex}
      vehicle={
        vehicles.length > 0
          ? { icon: Bus, isAtStop: vehicles.some(({ isAtStop }) => isAtStop) }
          : undefined
      }
      isHighlighted={isHighlighted}
      accessibilityLabel={joinPhrases(t, [
        getName(t, stop),
        isLoading ? t('common.loading') : status.spokenText,
        ...vehicles.map(({ plate }) => t('bus.plate', { plate })),
        distance && t('bus.nearestStop', { distance }),
      ])}
      onPress={onPress}
    >
      <Row isSpread wraps style={styles.content}>
        <Row wraps gap="xs" style={styles.group}>
          <AppText variant="title">{getName(t, stop)}</AppText>
          {distance && <StatusPill tone="primary" icon={Footprints} label={distance} />}
        </Row>
        <Row wraps gap="xs" style={styles.group}>
          {stop.railways.map((operator) => (
            <OperatorBadge key={operator} operator={operator} />
          ))}
          {stop.metroLines.map((line) => (
            <LineBadge
              key={line.id}
              label={pickText(t, line.shortNameZh, line.shortNameEn)}
              colorHex={line.colorHex}
            />
          ))}
          {vehicles.map(({ plate }) => (
            <View key={plate} style={[styles.plate, { borderColor: colors.onSurfaceVariant }]}>
              <AppText variant="captionBold">{plate}</AppText>
            </View>
          ))}
        </Row>
      </Row>
      {isStacked && <View style={styles.stackedStatus}>{statusBox}</View>}
    </StopTimelineRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.xs },
  group: { flexShrink: 1 },
  plate: { paddingHorizontal: SPACING.xs, paddingVertical: 1, borderWidth: 1, borderRadius: 4 },
  stackedStatus: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
