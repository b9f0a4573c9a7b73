import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { toPosition } from '../../geo/camera';
import type { MapLine } from '../../services/map';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { TransitMap } from '../map/TransitMap';
import type { HistoryPoint, HistoryRecord } from './record';
import { useStationLabels } from './useStationLabels';

const PATH_STYLES = {
  planned: { color: 'mapCoastline', width: 9 },
  actual: { color: 'primary', width: 4 },
  estimated: { color: 'tertiary', width: 4 },
} as const;

interface Path {
  kind: keyof typeof PATH_STYLES;
  coordinates: number[][];
}

/** Splits the points where they change between measured and estimated. The parts join up. */
function splitActualPath(points: HistoryPoint[]): Path[] {
  const paths: Path[] = [];
  for (const [index, point] of points.entries()) {
    const previous = points[index - 1];
    if (!previous) continue;
    const kind = point.estimated || previous.estimated ? 'estimated' : 'actual';
    if (paths.at(-1)?.kind !== kind)
      paths.push({ kind, coordinates: [[previous.lon, previous.lat]] });
    paths.at(-1)?.coordinates.push([point.lon, point.lat]);
  }
  return paths;
}

export function RecordMap({ record }: { record: HistoryRecord }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { kinds, lines, focusPositions } = useMemo(() => {
    const paths: Path[] = [
      ...record.plannedPaths.map((coordinates) => ({ kind: 'planned' as const, coordinates })),
      ...splitActualPath(record.points),
    ];
    return {
      kinds: [...new Set(paths.map(({ kind }) => kind))],
      focusPositions: paths.flatMap(({ coordinates }) => coordinates.map(toPosition)),
      lines: paths.map(({ kind, coordinates }, index): MapLine => ({
        id: `${kind}-${index}`,
        coordinates,
        colorHex: colors[PATH_STYLES[kind].color],
        width: PATH_STYLES[kind].width,
        isDashed: kind === 'estimated',
      })),
    };
  }, [record, colors]);
  const markers = useStationLabels(
    useCallback(
      ({ stopId }) => record.stationTimes.some(({ stationId }) => stationId === stopId),
      [record],
    ),
  );
  if (lines.length === 0) return null;

  return (
    <Card>
      <TransitMap
        lines={lines}
        markers={markers}
        focusPositions={focusPositions}
        style={styles.map}
      />
      <Row wraps gap="lg" style={styles.legend}>
        {kinds.map((kind) => {
          const { color, width } = PATH_STYLES[kind];
          const dashStyle = [styles.dash, { height: width, backgroundColor: colors[color] }];
          return (
            <Row key={kind}>
              <View style={styles.swatch}>
                <View style={dashStyle} />
                {kind === 'estimated' && <View style={dashStyle} />}
              </View>
              <AppText variant="caption">{t(`history.paths.${kind}`)}</AppText>
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 260 },
  legend: { padding: SPACING.md, rowGap: SPACING.xs },
  swatch: { width: 22, flexDirection: 'row', gap: SPACING.xs },
  dash: { flex: 1, borderRadius: RADIUS.pill },
});
