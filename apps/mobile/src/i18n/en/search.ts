import type { search as source } from '../zh-Hant/search';

export const search: typeof source = {
  placeholder: 'Station name',
  stations: 'Stations',
  recent: 'Recent',
  nearest: 'Nearest stations',
  noResults: {
    title: 'No results for “{{query}}”',
    body: 'Try part of the name, in English or Chinese.',
  },
};
