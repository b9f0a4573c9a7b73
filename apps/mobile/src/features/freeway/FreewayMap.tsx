import CarFront from 'lucide-react-native/icons/car-front';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiQuery } from '../../api/useApiQuery';
import { AppText } from '../../components/AppText';
import { QueryPlaceholder } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { toPosition } from '../../geo/camera';
import type { MapMarker } from '../../services/map';
import { CONGESTION_COLORS } from '../../theme/roadColors';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TransitMap } from '../map/TransitMap';
import { SegmentRow } from './SegmentRow';
import { useDriveState, useDrivingData } from './store';
import { formatSegmentName, getCongestion, type Segment } from './traffic';

const LEGEND = ['clear', 'slow', 'jammed', 'unknown'] as const;
const LINE_WIDTH = 6;
const SELECTED_LINE_WIDTH = 10;
const MARKER_CLEARANCE = 36;

interface Props {
  segments: Segment[];
  shapesQuery: ApiQuery<unknown>;
  onOpenCamera: (segment: Segment) => void;
}

export function FreewayMap({ segments, shapesQuery, onOpenCamera }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const shapes = useDrivingData(({ network }) => network?.shapes);
  const fix = useDriveState((state) => state.fix);
  const drivenShape = useDriveState(({ shape }) => shape);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = segments.find(({ id }) => id === selectedId);

  const parts = useMemo(() => {
    const geometries = new Map(shapes?.map(({ segmentId, geometry }) => [segmentId, geometry]));
    return segments.flatMap((segment) => {
      const coordinates = geometries.get(segment.id);
      return coordinates ? [{ segment, coordinates }] : [];
    });
  }, [segments, shapes]);
  const lines = useMemo(
    () =>
      parts.map(({ segment, coordinates }) => ({
        id: segment.id,
        coordinates,
        colorHex: CONGESTION_COLORS[getCongestion(segment)],
        width: segment.id === selectedId ? SELECTED_LINE_WIDTH : LINE_WIDTH,
        isDashed: segment.isClosed,
        onPress: () => setSelectedId(segment.id),
      })),
    [parts, selectedId],
  );
  const focusPositions = useMemo(
    () =>
      (drivenShape?.geometry ?? parts.flatMap(({ coordinates }) => coordinates)).map(toPosition),
    [parts, drivenShape],
  );
  if (!shapes && shapesQuery.data === undefined) {
    return (
      <ScrollContent>
        <QueryPlaceholder query={shapesQuery} />
      </ScrollContent>
    );
  }

  const markers = parts.map(({ segment, coordinates: [start = []] }): MapMarker => ({
    ...toPosition(start),
    id: segment.id,
    label: segment.startName,
    accessibilityLabel: formatSegmentName(segment),
    isSelected: segment.id === selectedId,
    clearance: MARKER_CLEARANCE,
    onPress: () => setSelectedId(segment.id),
  }));
  if (fix) {
    markers.unshift({
      id: 'driver',
      lat: fix.lat,
      lon: fix.lon,
      icon: CarFront,
      colorHex: colors.tertiary,
      accessibilityLabel: t('freeway.driving.position'),
      isMoving: true,
    });
  }
  return (
    <View style={styles.fill}>
      <TransitMap
        lines={lines}
        markers={markers}
        focusPositions={focusPositions}
        onPress={() => setSelectedId(undefined)}
      />
      <View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {selected ? (
          <SegmentRow
            segment={selected}
            isExpanded
            onPress={() => setSelectedId(undefined)}
            onOpenCamera={() => onOpenCamera(selected)}
          />
        ) : (
          <Row gap="lg" wraps style={styles.legend}>
            {LEGEND.map((congestion) => (
              <Row key={congestion} gap="xs">
                <View style={[styles.swatch, { backgroundColor: CONGESTION_COLORS[congestion] }]} />
                <AppText variant="caption">{t(`freeway.congestion.${congestion}`)}</AppText>
              </Row>
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { borderTopWidth: 1, paddingHorizontal: SPACING.sm },
  swatch: { width: 16, height: LINE_WIDTH, borderRadius: RADIUS.pill },
  legend: { justifyContent: 'center', padding: SPACING.sm },
});
