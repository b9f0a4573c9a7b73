import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FilterChip } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { FavoriteButton } from '../favorites/FavoriteButton';
import type { BusStopTarget } from '../favorites/store';
import { useFavoriteToggle } from '../favorites/useFavoriteToggle';
import { getRouteNumber } from './busText';

/** At a stop with several routes, it asks which of them the card should show. */
export function StopFavoriteButton({ board }: { board: Schemas['BusStopBoard'] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [routeIds, setRouteIds] = useState<string[]>([]);
  const { stopId, nameZh, nameEn } = board.stop;
  const target: BusStopTarget = {
    type: 'busStop',
    refId: stopId,
    nameZh,
    nameEn,
    routeIds: routeIds.length > 0 ? routeIds : undefined,
  };
  const favorite = useFavoriteToggle(target);
  // Sorted by number, so that a refresh does not move a chip from under the rider's finger.
  const routes = [...new Map(board.arrivals.map(({ route }) => [route.id, route])).values()].sort(
    (first, second) => first.number.localeCompare(second.number),
  );
  if (favorite.isSaved || routes.length <= 1) return <FavoriteButton target={target} />;
  const toggleRoute = (id: string): void =>
    setRouteIds(
      routeIds.includes(id) ? routeIds.filter((other) => other !== id) : [...routeIds, id],
    );
  return (
    <>
      <IconButton icon={Star} label={favorite.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={favorite.label} onClose={() => setIsOpen(false)}>
          <AppText variant="secondary">{t('bus.stop.chooseRoutes')}</AppText>
          <Row wraps>
            <FilterChip
              label={t('bus.stop.allRoutes')}
              isSelected={routeIds.length === 0}
              onPress={() => setRouteIds([])}
            />
            {routes.map((route) => (
              <FilterChip
                key={route.id}
                label={getRouteNumber(t, route)}
                isSelected={routeIds.includes(route.id)}
                onPress={() => toggleRoute(route.id)}
              />
            ))}
          </Row>
          <ActionButton
            label={t('bus.stop.save')}
            onPress={() => {
              setIsOpen(false);
              favorite.toggle();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
