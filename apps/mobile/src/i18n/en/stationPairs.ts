import type { stationPairs as source } from '../zh-Hant/stationPairs';

export const stationPairs: typeof source = {
  title: 'Station to station',
  origin: 'Departure station',
  destination: 'Arrival station',
  date: 'Date',
  directOnly: 'Direct only',
  overtaken: 'Overtaken',
  approximateTimes: 'Approximate times',
  fareNote: 'Adult single fares. The operator’s price takes precedence.',
  start: {
    title: 'A whole day’s trains',
    body: 'Choose two rail, high-speed rail or metro stations to list direct trains, connections and fares.',
  },
  empty: {
    title: 'No trains',
    body: 'No train joins these stations on this date. Plan also looks at buses and coaches.',
    noDirect: 'This trip needs a transfer. Turn off “Direct only”.',
  },
};
