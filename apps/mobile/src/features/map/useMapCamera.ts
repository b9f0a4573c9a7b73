import { useMemo, useState } from 'react';

import { fitCamera, getEnclosingBounds } from '../../geo/camera';
import type { Position } from '../../services/location';
import type { MapBounds, MapCamera, MapSize } from '../../services/map';

const ISLAND_BOUNDS: MapBounds = { south: 21.9, west: 120.1, north: 25.3, east: 121.9 };

/** The camera that fits `focusPositions`, until it is set; new positions fit it again. */
export function useMapCamera(
  focusPositions: Position[],
  size: MapSize,
  topInset: number,
  bottomInset: number,
): [MapCamera, (camera: MapCamera) => void] {
  const { south, west, north, east } =
    focusPositions.length > 0 ? getEnclosingBounds(focusPositions) : ISLAND_BOUNDS;
  const fittedCamera = useMemo(
    () => fitCamera({ south, west, north, east }, size, topInset, bottomInset),
    [south, west, north, east, size, topInset, bottomInset],
  );
  const focusKey = [south, west, north, east].join();
  const [state, setState] = useState<{ focusKey: string; camera?: MapCamera }>({ focusKey });
  if (state.focusKey !== focusKey) setState({ focusKey });
  return [state.camera ?? fittedCamera, (camera) => setState({ focusKey, camera })];
}
