import Supercluster from 'supercluster';

import { MAX_ZOOM, toPosition } from '../../geo/camera';
import type { Position } from '../../services/location';
import type { MapMarker } from '../../services/map';

const CLUSTER_RADIUS = 30;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -85, 180, 85];

export interface Cluster extends Position {
  id: number;
  members: MapMarker[];
}

/** Groups the markers that would crowd each other at `zoom`. Nothing is grouped at `MAX_ZOOM`. */
export function clusterMarkers(
  markers: MapMarker[],
  zoom: number,
): { singles: MapMarker[]; clusters: Cluster[] } {
  const index = new Supercluster<{ marker: MapMarker }>({
    radius: CLUSTER_RADIUS,
    extent: 256,
    minZoom: Math.floor(zoom),
    maxZoom: MAX_ZOOM - 1,
  });
  index.load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: { marker },
      geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
    })),
  );
  const singles: MapMarker[] = [];
  const clusters: Cluster[] = [];
  for (const { properties, geometry } of index.getClusters(WORLD_BOUNDS, Math.floor(zoom))) {
    if ('marker' in properties) {
      singles.push(properties.marker);
    } else {
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const members = leaves.map((leaf) => leaf.properties.marker);
      clusters.push({ id: properties.cluster_id, ...toPosition(geometry.coordinates), members });
    }
  }
  return { singles, clusters };
}
