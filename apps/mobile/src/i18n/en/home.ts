import type { home as source } from '../zh-Hant/home';

export const home: typeof source = {
  name: '島航',
  wordmark: 'DAOHANG',
  searchPlaceholder: 'Search stations',
};
