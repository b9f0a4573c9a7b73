import type { stations as source } from '../zh-Hant/stations';

export const stations: typeof source = {
  title: 'Stations',
};
