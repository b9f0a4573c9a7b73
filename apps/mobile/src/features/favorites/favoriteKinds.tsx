/** How each type of favourite is shown and opened. */
import type { TFunction } from 'i18next';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import BusFront from 'lucide-react-native/icons/bus-front';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { OperatorBadge } from '../../components/LineBadge';
import { getName, joinDetails } from '../../i18n/names';
import type { AppNavigation } from '../../navigation/screens';
import { BikeTile } from '../bikes/BikeTile';
import { formatDirection } from '../bus/busText';
import { BusRouteTile, BusStopTile } from '../bus/BusTiles';
import { StationTile } from '../rail/StationTile';
import type { Favorite } from './store';

interface FavoriteView {
  badge: ReactElement;
  subtitle?: string;
  tile: ReactElement;
  open: () => void;
}

export function describeFavorite(
  t: TFunction,
  navigation: AppNavigation,
  favorite: Favorite,
): FavoriteView {
  switch (favorite.type) {
    case 'station': {
      const { refId: stopId, direction, destinationId } = favorite;
      const open = (): void =>
        navigation.navigate('RailBoard', { stopId, direction, destinationId });
      return {
        badge: <OperatorBadge operator={favorite.operator} />,
        subtitle: direction && t(`rail.directions.${direction}`),
        tile: <StationTile target={favorite} onPress={open} />,
        open,
      };
    }
    case 'route': {
      const { refId: routeId, direction, headsign, stop } = favorite;
      const open = (): void =>
        navigation.navigate('BusRoute', { routeId, direction, stopId: stop?.stopId });
      return {
        badge: <Icon icon={Bus} color="primary" />,
        subtitle: joinDetails(t, [
          headsign && formatDirection(t, headsign),
          stop && getName(t, stop),
        ]),
        tile: <BusRouteTile target={favorite} onPress={open} />,
        open,
      };
    }
    case 'busStop': {
      const open = (): void => navigation.navigate('BusStop', { stopId: favorite.refId });
      return {
        badge: <Icon icon={BusFront} color="primary" />,
        tile: <BusStopTile target={favorite} onPress={open} />,
        open,
      };
    }
    case 'bike': {
      const open = (): void => navigation.navigate('BikeStation', { stationId: favorite.refId });
      return {
        badge: <Icon icon={Bike} color="primary" />,
        tile: <BikeTile target={favorite} onPress={open} />,
        open,
      };
    }
  }
}
