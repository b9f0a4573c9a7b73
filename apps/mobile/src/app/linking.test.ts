import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { getFavoritePath } from '../features/shortcuts/paths';
import { createLinking } from './linking';

function resolvePath(path: string) {
  return findFocusedRoute(getStateFromPath(path, createLinking().config));
}

// app-intents/Intents.swift and plugins/withAndroidShortcuts.ts name these paths.
test.each([
  ['search', 'Search'],
  ['favorites', 'Favorites'],
  ['nearby', 'Nearby'],
  ['bikes', 'BikeBoard'],
])('the built-in shortcut to %s opens %s', (path, expectedName) => {
  expect(resolvePath(path).name).toBe(expectedName);
});

test.each([
  [
    { type: 'station', refId: 'TRTC:BL12', destinationId: 'TRTC:BL23' },
    { name: 'RailBoard', params: { stopId: 'TRTC:BL12', destinationId: 'TRTC:BL23' } },
  ],
  [
    { type: 'route', refId: 'TPE307', direction: 0, stop: { stopId: 'BUS:TPE1' } },
    { name: 'BusRoute', params: { routeId: 'TPE307', direction: '0', stopId: 'BUS:TPE1' } },
  ],
  [
    { type: 'busStop', refId: 'BUS:TPE1' },
    { name: 'BusStop', params: { stopId: 'BUS:TPE1' } },
  ],
  [
    { type: 'bike', refId: 'TPE01' },
    { name: 'BikeStation', params: { stationId: 'TPE01' } },
  ],
])('the favourite %j links to its board', (favorite, expectedRoute) => {
  expect(resolvePath(getFavoritePath(favorite))).toMatchObject(expectedRoute);
});
