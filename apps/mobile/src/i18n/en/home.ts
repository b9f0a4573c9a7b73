import type { home as source } from '../zh-Hant/home';

export const home: typeof source = {
  name: '島航',
  wordmark: 'DAOHANG',
  searchPlaceholder: 'Search stations and buses',
  modes: {
    trains: 'Trains',
    metro: 'Metro',
    buses: 'Buses',
    bikes: 'Bikes',
    freeway: 'Freeway',
  },
};
