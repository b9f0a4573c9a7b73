import { createPersistedStore } from '../../storage/persistedStore';

export type MapLayer = 'trains' | 'bus' | 'coach' | 'bike';

/** Which layers of the Map tab are on. */
export const useMapLayers = createPersistedStore<Record<MapLayer, boolean>>({
  name: 'mapLayers',
  version: 1,
  initialState: { trains: true, bus: false, coach: false, bike: false },
});

export function toggleLayer(layer: MapLayer): void {
  useMapLayers.setState((layers) => ({ [layer]: !layers[layer] }));
}
