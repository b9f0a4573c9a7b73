import type { location as source } from '../zh-Hant/location';

export const location: typeof source = {
  title: 'See what’s leaving near you',
  body: 'Allow location, or search for a stop instead.',
  allow: 'Allow location',
  openSettings: 'Open settings',
  searchInstead: 'Search instead',
  noFix: {
    title: 'Couldn’t find where you are',
    body: 'Check that your phone’s location is on, or search for a stop instead.',
  },
};
