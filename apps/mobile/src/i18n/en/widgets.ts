import type { widgets as source } from '../zh-Hant/widgets';

export const widgets: typeof source = {
  title: 'Home-screen widget',
  help: {
    ios: 'Add the Daohang widget to your Home Screen, then touch and hold it to choose a favourite.',
    android:
      'Add the Daohang widget to your home screen. It shows the first station or stop in Favourites.',
  },
  noFavorites: 'Star a station or stop to see its next departure.',
  noDepartures: 'No later departures loaded. Tap for the latest times.',
  updated: 'Updated {{date}} {{time}}',
  notUpdated: 'Not updated yet',
  notServed: 'No longer served',
  bus: 'Bus',
  status: {
    scheduled: 'Scheduled',
    estimated: 'Estimated',
    delayed: '{{minutes}} min late',
  },
};
