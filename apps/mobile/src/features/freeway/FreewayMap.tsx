import CarFront from 'lucide-react-native/icons/car-front';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiQuery } from '../../api/useApiQuery';
import { Card } from '../../components/Card';
import { QueryPlaceholder } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusPill } from '../../components/StatusPill';
import { toPosition } from '../../geo/camera';
import type { MapMarker } from '../../services/map';
import { useAppTheme } from '../../theme/theme';
import { SPACING, TONES } from '../../theme/tokens';
import { TransitMap } from '../map/TransitMap';
import { SegmentRow } from './SegmentRow';
import { useDriveState, useDrivingData } from './store';
import { CONGESTION_TONES, formatSegmentName, getCongestion, type Segment } from './traffic';

const LEGEND = ['clear', 'slow', 'jammed', 'unknown'] as const;
const LINE_WIDTH = 6;
const SELECTED_LINE_WIDTH = 10;
const MARKER_CLEARANCE = 36;
const LEGEND_HEIGHT = 56;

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
        colorHex: colors[TONES[CONGESTION_TONES[getCongestion(segment)]].text],
        width: segment.id === selectedId ? SELECTED_LINE_WIDTH : LINE_WIDTH,
        isDashed: segment.isClosed,
        onPress: () => setSelectedId(segment.id),
      })),
    [parts, colors, selectedId],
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
        bottomInset={LEGEND_HEIGHT}
        onPress={() => setSelectedId(undefined)}
      />
      <Card style={styles.overlay}>
        {selected ? (
          <SegmentRow
            segment={selected}
            isExpanded
            onPress={() => setSelectedId(undefined)}
            onOpenCamera={() => onOpenCamera(selected)}
          />
        ) : (
          <Row gap="xs" wraps style={styles.legend}>
            {LEGEND.map((congestion) => (
              <StatusPill
                key={congestion}
                tone={CONGESTION_TONES[congestion]}
                label={t(`freeway.congestion.${congestion}`)}
              />
            ))}
          </Row>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.md },
  legend: { justifyContent: 'center', padding: SPACING.sm },
});
