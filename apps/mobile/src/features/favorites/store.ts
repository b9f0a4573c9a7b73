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
}

export type FavoriteTarget = StationTarget;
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

export function isSameTarget(first: FavoriteTarget, second: FavoriteTarget): boolean {
  return (
    first.type === second.type &&
    first.refId === second.refId &&
    first.direction === second.direction
  );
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
