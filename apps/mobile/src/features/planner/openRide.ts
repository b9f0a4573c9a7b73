import type { Schemas } from '../../api/client';
import type { AppNavigation } from '../../navigation/screens';

type Ride = Pick<Schemas['LegRide'], 'route' | 'trainNo' | 'serviceDate' | 'boardStopIndex'> & {
  direction?: number;
};

/** Opens a ride's live view: its train, its bus route, or the board of its metro station. */
export function openRide(navigation: AppNavigation, ride: Ride, stopId: string): void {
  const { route, trainNo, serviceDate, boardStopIndex, direction } = ride;
  if (!route.operator) {
    navigation.push('BusRoute', { routeId: route.id, direction, stopId });
  } else if (trainNo) {
    navigation.push('TrainDetail', {
      operator: route.operator,
      trainNo,
      serviceDate,
      stopIndex: boardStopIndex,
    });
  } else {
    navigation.push('RailBoard', { stopId });
  }
}
