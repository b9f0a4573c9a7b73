import { STATION_FAVORITES } from '../sampleStores';
import { captureScene } from './capture';

const stores = { favorites: { favorites: STATION_FAVORITES } };

captureScene('home-empty', { path: '/' });
captureScene('home', { path: '/', stores });
captureScene('favorites-empty', { path: '/favorites' });
captureScene('favorites', { path: '/favorites', stores });
captureScene('search-start', {
  path: '/search',
  stores: { dev: { locationPermission: 'granted' } },
});
captureScene('search', { path: '/search', act: (page) => page.getByRole('searchbox').fill('台') });
