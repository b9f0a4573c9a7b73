import { useEffect, useMemo } from 'react';

import type { Schemas } from '../../api/client';
import { useDriveState, useRoadChoice } from './store';
import type { Segment } from './traffic';

export interface Carriageway {
  road: Schemas['FreewayRoad'];
  direction: Segment['direction'];
  directions: Segment['direction'][];
  segments: Segment[];
}

/** The chosen road and direction, or the first. It follows a driver onto each new carriageway. */
export function useCarriageway(list?: Schemas['FreewaySegmentList']): Carriageway | undefined {
  const choice = useRoadChoice();
  const drivenRoadId = useDriveState(({ shape }) => shape?.roadId);
  const drivenDirection = useDriveState(({ shape }) => shape?.direction);
  useEffect(() => {
    if (drivenRoadId) useRoadChoice.setState({ roadId: drivenRoadId, direction: drivenDirection });
  }, [drivenRoadId, drivenDirection]);

  return useMemo(() => {
    const road = list?.roads.find(({ id }) => id === choice.roadId) ?? list?.roads[0];
    const roadSegments = list?.segments.filter(({ roadId }) => roadId === road?.id) ?? [];
    const directions = [...new Set(roadSegments.map(({ direction }) => direction))];
    const direction = directions.find((value) => value === choice.direction) ?? directions[0];
    const segments = roadSegments.filter((segment) => segment.direction === direction);
    return road && direction && { road, direction, directions, segments };
  }, [list, choice]);
}
