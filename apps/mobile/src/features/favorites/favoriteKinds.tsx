/** How each type of favourite is shown and opened. */
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { OperatorBadge } from '../../components/LineBadge';
import type { AppNavigation } from '../../navigation/screens';
import { StationTile } from '../rail/StationTile';
import type { Favorite, StationTarget } from './store';

interface FavoriteView {
  badge: ReactElement;
  subtitle: string | undefined;
  tile: ReactElement;
  open: () => void;
}

export function describeFavorite(
  t: TFunction,
  navigation: AppNavigation,
  favorite: Favorite,
): FavoriteView {
  const station = favorite as StationTarget;
  const { refId: stopId, direction } = station;
  const open = (): void => navigation.navigate('RailBoard', { stopId, direction });
  return {
    badge: <OperatorBadge operator={station.operator} />,
    subtitle: direction && t(`rail.directions.${direction}`),
    tile: <StationTile target={station} onPress={open} />,
    open,
  };
}
