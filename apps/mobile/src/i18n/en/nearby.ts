import type { nearby as source } from '../zh-Hant/nearby';

export const nearby: typeof source = {
  title: 'Nearby',
  map: 'Map',
  bikes: 'Bikes nearby',
  allBikes: 'See all',
  showAll: 'Show all {{count}}',
  showFewer: 'Show fewer',
  nothingInRange: 'Nothing is leaving within 500 m. These are the nearest stations.',
};
