import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { measureDistanceM } from '../../geo/distance';
import type { ScreenProps } from '../../navigation/screens';
import type { Position } from '../../services/location';
import type { MapBounds } from '../../services/map';
import { useServices } from '../../services/services';
import { useAppTheme } from '../../theme/theme';
import { TransitMap } from '../map/TransitMap';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { PeriodTabs } from './PeriodTabs';
import { countPathsByCell, listInPeriod, PERIODS, type Period } from './statistics';
import { loadRecords, loadSummaries } from './storage';
import { useHistoryQuery } from './useHistoryQuery';
import { useStationLabels } from './useStationLabels';

const RECORDS_PER_READ = 50;
// About 100 m; a path keeps one point per square of this size.
const MIN_CELL_DEGREES = 0.001;
const CELLS_ACROSS_VIEW = 45;
const STATION_RADIUS_M = 500;
const MAX_CIRCLE_COUNT = 600;
const RADIUS_M_PER_CELL_DEGREE = 100_000;
const [MIN_OPACITY, MAX_OPACITY] = [0.15, 0.7];

async function loadPaths(period: Period, nowMs: number): Promise<Position[][]> {
  const ids = listInPeriod(await loadSummaries(), period, nowMs).map(({ id }) => id);
  const paths: Position[][] = [];
  for (let index = 0; index < ids.length; index += RECORDS_PER_READ) {
    const records = await loadRecords(ids.slice(index, index + RECORDS_PER_READ));
    paths.push(...records.map(({ points }) => countPathsByCell([points], MIN_CELL_DEGREES)));
  }
  return paths.filter((path) => path.length > 0);
}

function Heatmap({ paths }: { paths: Position[][] }): ReactElement {
  const { colors } = useAppTheme();
  const [bounds, setBounds] = useState<MapBounds>();
  const focusPositions = useMemo(() => countPathsByCell(paths, MIN_CELL_DEGREES * 5), [paths]);
  const markers = useStationLabels(
    useCallback(
      (station) =>
        focusPositions.some((cell) => measureDistanceM(cell, station) < STATION_RADIUS_M),
      [focusPositions],
    ),
  );
  // Powers of two, so that panning does not recount the cells.
  const viewDegrees = bounds ? bounds.east - bounds.west : 1;
  const cellDegrees = Math.max(
    MIN_CELL_DEGREES,
    2 ** Math.round(Math.log2(viewDegrees / CELLS_ACROSS_VIEW)),
  );
  const cells = useMemo(
    () => countPathsByCell(paths, cellDegrees).sort((a, b) => b.tripCount - a.tripCount),
    [paths, cellDegrees],
  );
  const circles = useMemo(() => {
    const isVisible = ({ lat, lon }: Position): boolean =>
      !bounds ||
      (lat > bounds.south && lat < bounds.north && lon > bounds.west && lon < bounds.east);
    const maxCount = cells[0]?.tripCount ?? 1;
    return cells
      .filter(isVisible)
      .slice(0, MAX_CIRCLE_COUNT)
      .map(({ lat, lon, tripCount }) => ({
        id: `${lat},${lon}`,
        lat,
        lon,
        radiusM: cellDegrees * RADIUS_M_PER_CELL_DEGREE,
        colorHex: colors.tertiary,
        opacity: MIN_OPACITY + (MAX_OPACITY - MIN_OPACITY) * (tripCount / maxCount),
      }));
  }, [cells, cellDegrees, bounds, colors.tertiary]);
  return (
    <TransitMap
      circles={circles}
      markers={markers}
      focusPositions={focusPositions}
      onBoundsChange={setBounds}
    />
  );
}

export function HeatmapScreen({ route }: ScreenProps<'HistoryHeatmap'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [period, setPeriod] = useState(
    PERIODS.find((item) => item === route.params?.period) ?? 'all',
  );
  const query = useHistoryQuery(['paths', period], () => loadPaths(period, clock.getNow()));
  return (
    <Screen
      header={<ScreenHeader title={t('history.heatmap')} subtitle={t('history.heatmapNote')} />}
      toolbar={<PeriodTabs value={period} onChange={setPeriod} />}
    >
      {!query.data && <HistoryPlaceholder query={query} />}
      {query.data && query.data.length > 0 && <Heatmap paths={query.data} />}
      {query.data?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon={MapIcon}
            title={t('history.heatmapEmpty.title')}
            body={t('history.heatmapEmpty.body')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
