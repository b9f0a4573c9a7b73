import MapPin from 'lucide-react-native/icons/map-pin';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { QueryPlaceholder } from '../../components/QueryContent';
import { SkeletonList } from '../../components/SkeletonList';
import { useAppNavigation } from '../../navigation/screens';
import type { Position } from '../../services/location';
import type { MapBounds, MapCamera, MapMarker, TransitMapHandle } from '../../services/map';
import { useRiderLocation } from '../location/useRiderLocation';
import { useNetworkQuery } from '../stations/queries';
import { getDetailLevel } from './detailLevel';
import { findNearestPosition } from './hitTest';
import { useMapLayers } from './layerStore';
import { LocateButton } from './LocateButton';
import { MapLegend } from './MapLegend';
import { MapStatus } from './MapStatus';
import { MapToolbar } from './MapToolbar';
import { buildNetworkLines, listVisibleStations } from './networkShapes';
import { PointCard, type PinnedPoint } from './PointCard';
import { useTrainPositionsQuery } from './queries';
import { TrainCard } from './TrainCard';
import { listTrains, usePathProgress, type Train } from './trains';
import { TransitMap } from './TransitMap';
import { LAYER_MIN_ZOOM, useLayerMarkers } from './useLayerMarkers';
import { useStationMarkers, useTrainMarkers } from './useRailMarkers';
import { findZoomTarget } from './zoomTarget';

const TOOLBAR_HEIGHT = 56;
const NO_NETWORK = { stations: [], lines: [] };

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<TransitMapHandle>(null);
  const moveCamera = useCallback((camera: MapCamera) => mapRef.current?.moveCamera(camera), []);
  const [{ bounds, zoom }, setView] = useState<{ bounds?: MapBounds; zoom: number }>({ zoom: 0 });
  const [selection, setSelection] = useState<{ trainId?: string; point?: PinnedPoint }>({});
  const selectTrain = useCallback((trainId: string) => setSelection({ trainId }), []);
  const level = getDetailLevel(zoom);

  const networkQuery = useNetworkQuery();
  const network = networkQuery.data ?? NO_NETWORK;
  const lines = useMemo(() => buildNetworkLines(network.lines, level), [network, level]);
  const stations = useMemo(() => listVisibleStations(network.stations, level), [network, level]);

  const showsTrains = useMapLayers(({ trains }) => trains);
  const trainsQuery = useTrainPositionsQuery(showsTrains);
  const positions = showsTrains && networkQuery.data ? trainsQuery.data : undefined;
  const trains = useMemo(
    () => (positions ? listTrains(positions, network.stations) : []),
    [positions, network],
  );
  const progress = usePathProgress(level === 'island' ? undefined : positions);
  const selectedTrain = trains.find(({ id }) => id === selection.trainId);

  const layers = useLayerMarkers(bounds, zoom, moveCamera);
  const riderPosition = useRiderLocation().position;
  const markers: MapMarker[] = [
    ...useStationMarkers(stations, level),
    ...useTrainMarkers(trains, {
      level,
      progress,
      selectedId: selection.trainId,
      onSelect: selectTrain,
    }),
    ...layers.markers,
  ];
  if (riderPosition && level !== 'island') {
    markers.push({
      id: 'rider',
      ...riderPosition,
      isSelected: true,
      accessibilityLabel: t('map.yourLocation'),
    });
  }
  if (selection.point) {
    markers.push({
      id: 'pin',
      ...selection.point,
      icon: MapPin,
      isSelected: true,
      accessibilityLabel: t('map.droppedPin'),
    });
  }

  function pinPoint(position: Position): void {
    const station = findNearestPosition(stations, position, zoom);
    const { lat, lon } = station ?? position;
    setSelection({ point: { lat, lon, station } });
  }

  function openTrain({ operator, trainNo, serviceDate, nextStopId, previousStopId }: Train): void {
    if (trainNo) navigation.navigate('TrainDetail', { operator, trainNo, serviceDate });
    else navigation.navigate('RailBoard', { stopId: nextStopId ?? previousStopId });
  }

  function zoomTo({ lat, lon }: Position): void {
    moveCamera({ lat, lon, zoom: LAYER_MIN_ZOOM });
  }

  function renderFooter(): ReactElement | null {
    if (selection.point)
      return <PointCard point={selection.point} onClose={() => setSelection({})} />;
    if (selectedTrain)
      return <TrainCard train={selectedTrain} onPress={() => openTrain(selectedTrain)} />;
    if (!networkQuery.data)
      return <QueryPlaceholder query={networkQuery} skeleton={<SkeletonList rowCount={1} />} />;
    return trains.length > 0 ? <MapLegend /> : null;
  }

  return (
    <View style={styles.screen}>
      <TransitMap
        ref={mapRef}
        lines={lines}
        markers={markers}
        topInset={insets.top + TOOLBAR_HEIGHT}
        onBoundsChange={(newBounds, newZoom) => setView({ bounds: newBounds, zoom: newZoom })}
        onPress={() => setSelection({})}
        onLongPress={pinPoint}
        controls={
          <>
            <IconButton
              icon={Waypoints}
              label={t('map.metro.title')}
              onPress={() => navigation.navigate('MetroMap')}
            />
            <LocateButton onLocate={zoomTo} />
          </>
        }
        footer={renderFooter()}
      />
      <MapToolbar onOpenStationList={() => navigation.navigate('StationList')}>
        {networkQuery.data && (
          <MapStatus
            trainsQuery={showsTrains ? trainsQuery : undefined}
            layers={layers}
            onZoomToLayers={() => bounds && zoomTo(findZoomTarget(bounds, riderPosition, stations))}
          />
        )}
      </MapToolbar>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
