import type { bikes as source } from '../zh-Hant/bikes';

export const bikes: typeof source = {
  title: 'Bikes',
  search: 'Search bike stations',
  bikes: 'bikes',
  eBikes: 'e-bikes',
  docks: 'docks',
  bikeCount_one: '{{count}} bike',
  bikeCount_other: '{{count}} bikes',
  eBikeCount_one: 'Including {{count}} e-bike',
  eBikeCount_other: 'Including {{count}} e-bikes',
  dockCount_one: '{{count}} free dock',
  dockCount_other: '{{count}} free docks',
  bikesUnknown: 'bikes unknown',
  docksUnknown: 'free docks unknown',
  suspended: 'Suspended',
  closed: 'Closed',
  closureHint: 'You can’t hire or return a bike here for now.',
  neighbors: 'Other stations nearby',
  showAll: 'Show all',
  filters: {
    all: 'All',
    bikes: 'Has bikes',
    eBikes: 'E-bikes',
    docks: 'Free docks',
    youBike: 'YouBike',
    moovo: 'Moovo',
  },
  empty: {
    title: 'No bike stations near you',
    body: 'There’s no YouBike or Moovo station within 10 km.',
  },
  noMatch: {
    title: 'No stations match',
    body: 'None of the stations near you fits this filter right now.',
  },
};
