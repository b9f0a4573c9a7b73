import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../api/client';
import type { Named } from '../../i18n/names';
import { createPersistedStore } from '../../storage/persistedStore';

/** The name is saved with the ID, so that a favourite that is no longer served can say which. */
export interface StationTarget extends Named {
  type: 'station';
  refId: string;
  operator: Schemas['Operator'];
  direction?: Schemas['TrainDeparture']['direction'];
  /** The stop ID of a terminus, for a metro line's direction. */
  destinationId?: string;
}

/** `refId` is the route's ID and the name is its number. Without `stop`, the nearest is shown. */
export interface RouteTarget extends Named {
  type: 'route';
  refId: string;
  direction?: number;
  headsign?: Pick<Schemas['BusDirection'], 'isLoop' | 'destinationZh' | 'destinationEn'>;
  stop?: Named & { stopId: string };
}

export interface BusStopTarget extends Named {
  type: 'busStop';
  refId: string;
  /** Without it, every route at the stop. */
  routeIds?: string[];
}

export interface BikeTarget extends Named {
  type: 'bike';
  refId: string;
}

export type FavoriteTarget = StationTarget | RouteTarget | BusStopTarget | BikeTarget;
export type Favorite = FavoriteTarget & { id: string; order: number };

export const useFavorites = createPersistedStore<{ favorites: Favorite[] }>({
  name: 'favorites',
  version: 1,
  initialState: { favorites: [] },
});

function changeFavorites(change: (favorites: Favorite[]) => Favorite[]): void {
  useFavorites.setState(({ favorites }) => ({
    favorites: change(favorites).map((favorite, order) => ({ ...favorite, order })),
  }));
}

/** A stop is saved once, whichever of its routes are chosen. */
function getTargetKey(target: FavoriteTarget): string {
  switch (target.type) {
    case 'station':
      return [target.type, target.refId, target.direction, target.destinationId].join();
    case 'route':
      return [target.type, target.refId, target.direction, target.stop?.stopId].join();
    default:
      return [target.type, target.refId].join();
  }
}

export function isSameTarget(first: FavoriteTarget, second: FavoriteTarget): boolean {
  return getTargetKey(first) === getTargetKey(second);
}

export function addFavorite(target: FavoriteTarget): void {
  insertFavorite({ ...target, id: randomUUID(), order: useFavorites.getState().favorites.length });
}

/** Puts `favorite` at its `order`, replacing any other with the same target. */
export function insertFavorite(favorite: Favorite): void {
  changeFavorites((favorites) => {
    const others = favorites.filter((other) => !isSameTarget(other, favorite));
    const index = Math.max(favorite.order, 0);
    return [...others.slice(0, index), favorite, ...others.slice(index)];
  });
}

export function removeFavorite(id: string): void {
  changeFavorites((favorites) => favorites.filter((favorite) => favorite.id !== id));
}
