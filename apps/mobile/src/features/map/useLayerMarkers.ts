import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getName, joinPhrases } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import type { MapBounds, MapCamera, MapMarker } from '../../services/map';
import { MAP_LAYER_COLORS } from '../../theme/mapColors';
import { clusterMarkers } from './clusters';
import { useMapLayers } from './layerStore';
import { useBikeLayerQuery, useBusStopLayerQuery } from './queries';

/** Further out, a city has more stops in view than the server lists. */
export const LAYER_MIN_ZOOM = 15;
const LABEL_MIN_ZOOM = 17;
const CLUSTER_ZOOM_STEP = 2;

export interface LayerMarkers {
  markers: MapMarker[];
  /** A layer is on, but the view is too wide to load it. */
  needsZoom: boolean;
  /** Set if a layer failed to load. */
  retry?: () => unknown;
}

/** The bus, coach and bike markers in `bounds`. Pressing a cluster calls `moveCamera`. */
export function useLayerMarkers(
  bounds: MapBounds | undefined,
  exactZoom: number,
  moveCamera: (camera: MapCamera) => void,
): LayerMarkers {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { bus, coach, bike } = useMapLayers();
  const zoom = Math.round(exactZoom);
  const isNear = zoom >= LAYER_MIN_ZOOM;
  const stopQuery = useBusStopLayerQuery(isNear && (bus || coach) ? bounds : undefined);
  const bikeQuery = useBikeLayerQuery(isNear && bike ? bounds : undefined);
  const stops = isNear ? stopQuery.data?.stops : undefined;
  const bikeStations = isNear && bike ? bikeQuery.data?.stations : undefined;

  const markers = useMemo(() => {
    const getLabel = (name: string): string | undefined =>
      zoom >= LABEL_MIN_ZOOM ? name : undefined;
    const stopMarkers = (stops ?? [])
      .filter((stop) => (bus && stop.isBusStop) || (coach && stop.isCoachStop))
      .map((stop): MapMarker => {
        const layer = coach && stop.isCoachStop ? 'coach' : 'bus';
        return {
          id: stop.stopId,
          lat: stop.lat,
          lon: stop.lon,
          icon: layer === 'coach' ? BusFront : Bus,
          colorHex: MAP_LAYER_COLORS[layer],
          label: getLabel(getName(t, stop)),
          accessibilityLabel: joinPhrases(t, [getName(t, stop), t(`map.stopKinds.${layer}`)]),
          onPress: () => navigation.navigate('BusStop', { stopId: stop.stopId }),
        };
      });
    const bikeMarkers = (bikeStations ?? []).map((station): MapMarker => ({
      id: `bike/${station.id}`,
      lat: station.lat,
      lon: station.lon,
      icon: Bike,
      text: station.bikes?.toString(),
      colorHex: MAP_LAYER_COLORS.bike,
      label: getLabel(getName(t, station)),
      accessibilityLabel: joinPhrases(t, [
        getName(t, station),
        t('map.stopKinds.bike'),
        station.bikes !== null && t('map.bikeCount', { bikes: station.bikes }),
      ]),
      onPress: () => navigation.navigate('BikeStation', { stationId: station.id }),
    }));
    const { singles, clusters } = clusterMarkers([...stopMarkers, ...bikeMarkers], zoom);
    const clusterBadges = clusters.map(({ id, lat, lon, members }): MapMarker => {
      const colors = [...new Set(members.map(({ colorHex }) => colorHex))];
      return {
        id: `cluster/${id}`,
        lat,
        lon,
        text: String(members.length),
        colorHex: colors.length === 1 ? colors[0] : undefined,
        accessibilityLabel: t('map.cluster', { stops: members.length }),
        onPress: () => moveCamera({ lat, lon, zoom: zoom + CLUSTER_ZOOM_STEP }),
      };
    });
    return [...clusterBadges, ...singles];
  }, [stops, bikeStations, bus, coach, zoom, t, navigation, moveCamera]);

  return {
    markers,
    needsZoom: (bus || coach || bike) && !isNear,
    retry: [stopQuery, bikeQuery].find(({ error }) => error)?.refresh,
  };
}
