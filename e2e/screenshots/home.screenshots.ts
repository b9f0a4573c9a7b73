import { LOCATION_GRANTED, MIXED_FAVORITES, STATION_FAVORITES } from '../sampleStores';
import { captureScene } from './capture';

const stores = { ...LOCATION_GRANTED, favorites: { favorites: MIXED_FAVORITES } };
const REMOTE_DEVICE = { locationPermission: 'granted', position: { lat: 23.47, lon: 120.957 } };

captureScene('home-empty', { path: '/' });
captureScene('home', { path: '/', stores });
captureScene('home-stations', {
  path: '/',
  stores: { favorites: { favorites: STATION_FAVORITES } },
});
captureScene('nearby', { path: '/nearby', stores });
captureScene('nearby-remote', { path: '/nearby', stores: { dev: REMOTE_DEVICE } });
captureScene('nearby-blocked', {
  path: '/nearby',
  stores: { dev: { locationPermission: 'blocked' } },
});
captureScene('favorites-empty', { path: '/favorites' });
captureScene('favorites', { path: '/favorites', stores });
captureScene('search-start', { path: '/search', stores });
captureScene('search', {
  path: '/search',
  act: (page) => page.getByRole('searchbox').fill('西門'),
});
captureScene('search-keypad', {
  path: '/search?mode=keypad',
  act: (page) => page.getByRole('button', { name: '1', exact: true }).click(),
});
