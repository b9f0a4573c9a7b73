import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useAppTheme, useFontScale } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 6;
const GUTTER_WIDTH = 40;
const MARKER_SIZE = 28;

/** A colour, or `dotted` for walking. */
export type Track = string;

interface Props {
  /** The column before the track, usually a time. */
  leading?: ReactNode;
  /** At the default text size. */
  leadingWidth?: number;
  trackAbove?: Track;
  trackBelow?: Track;
  /** Without it the row describes the way between two stops. */
  nodeColor?: string;
  vehicle?: { icon: LucideIcon; isAtStop: boolean };
  isHighlighted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  children: ReactNode;
}

/** One row of a vertical line of stops, for trains, buses, plans, tracking and freeways. */
export function StopTimelineRow({
  leading,
  leadingWidth = 50,
  trackAbove,
  trackBelow,
  nodeColor,
  vehicle,
  isHighlighted,
  onPress,
  accessibilityLabel,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const fontScale = useFontScale();
  const Container = onPress ? Touchable : View;
  const isApproached = vehicle && !vehicle.isAtStop;
  const marker = vehicle && (
    <View
      style={[styles.marker, { backgroundColor: colors.tertiary, borderColor: colors.surface }]}
    >
      <Icon icon={vehicle.icon} size={15} color="onTertiary" />
    </View>
  );
  const leadingStyle = [styles.leading, { width: leadingWidth * fontScale }];
  return (
    <Container onPress={onPress} accessible={!!accessibilityLabel} aria-label={accessibilityLabel}>
      {isApproached && (
        <View style={[styles.row, styles.approachRow]}>
          <View style={leadingStyle} />
          <Gutter trackAbove={trackAbove} trackBelow={trackAbove}>
            {marker}
          </Gutter>
        </View>
      )}
      <View
        style={[
          styles.row,
          nodeColor && styles.stopRow,
          isHighlighted && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <View style={leadingStyle}>{leading}</View>
        <Gutter trackAbove={trackAbove} trackBelow={trackBelow}>
          {vehicle?.isAtStop
            ? marker
            : nodeColor && (
                <View
                  style={[styles.node, { borderColor: nodeColor, backgroundColor: colors.surface }]}
                />
              )}
        </Gutter>
        <View style={styles.content}>{children}</View>
      </View>
    </Container>
  );
}

function Gutter({
  trackAbove,
  trackBelow,
  children,
}: Pick<Props, 'trackAbove' | 'trackBelow' | 'children'>): ReactElement {
  return (
    <View style={styles.gutter}>
      <View style={styles.tracks}>
        <TrackSegment track={trackAbove} />
        {trackBelow !== trackAbove && <TrackSegment track={trackBelow} />}
      </View>
      {children}
    </View>
  );
}

function TrackSegment({ track }: { track?: Track }): ReactElement {
  const { colors } = useAppTheme();
  if (track !== 'dotted') return <View style={[styles.track, { backgroundColor: track }]} />;
  return (
    <View style={styles.track}>
      <Svg width={TRACK_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="3"
          y1="4"
          x2="3"
          y2="100%"
          stroke={colors.onSurfaceVariant}
          strokeWidth={3.5}
          strokeDasharray="0.1 8"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  stopRow: { minHeight: 52 },
  approachRow: { height: MARKER_SIZE },
  leading: { alignItems: 'flex-end', justifyContent: 'center', paddingVertical: SPACING.xs },
  gutter: { width: GUTTER_WIDTH, alignItems: 'center', justifyContent: 'center' },
  tracks: { position: 'absolute', top: 0, bottom: 0 },
  track: { flex: 1, width: TRACK_WIDTH },
  node: { width: 16, height: 16, borderWidth: 4, borderRadius: RADIUS.pill },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  content: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.xs },
});
