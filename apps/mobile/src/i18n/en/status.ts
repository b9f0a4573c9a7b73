import type { status as source } from '../zh-Hant/status';

export const status: typeof source = {
  updatedAt: 'Updated {{time}}',
  offlineSince: 'You’re offline. Showing times from {{time}}.',
  failedSince: 'Couldn’t refresh. Showing times from {{time}}.',
  liveUnavailable: 'Live data unavailable',
  live: 'live',
  scheduled: 'Scheduled',
  onTime: 'On time',
  delayed: '{{minutes}} min late',
  cancelled: 'Cancelled',
  offline: {
    title: 'You’re offline',
    body: 'This will load as soon as you reconnect.',
  },
  failed: {
    title: 'Couldn’t load this',
    body: 'Daohang’s server didn’t answer. Try again in a moment.',
  },
  notFound: {
    title: 'We couldn’t find this',
    body: 'It may be out of service, or the link may be wrong.',
  },
  dateOutOfRange: {
    title: 'No timetable for this date yet',
    body: 'Choose a date closer to today.',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'Your favourites and settings are safe.',
    action: 'Reload',
  },
  saveFailed: 'Couldn’t save your change. Check that your phone has free space.',
};
