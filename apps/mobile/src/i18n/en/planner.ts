import type { planner as source } from '../zh-Hant/planner';

export const planner: typeof source = {
  origin: 'From',
  destination: 'To',
  chooseOrigin: 'Choose a start',
  chooseDestination: 'Choose a destination',
  swap: 'Swap start and destination',
  when: 'When',
  leaveNow: 'Leave now',
  departAt: 'Depart at',
  arriveBy: 'Arrive by',
  departAtTime: 'Depart {{time}}',
  arriveByTime: 'Arrive by {{time}}',
  labels: {
    fastest: 'Fastest',
    fewestTransfers: 'Fewest transfers',
  },
  direct: 'Direct',
  transfers_one: '{{count}} transfer',
  transfers_other: '{{count}} transfers',
  walkDistance: 'Walk about {{distance}}',
  walkDuration: 'Walk {{duration}}',
  approximately: 'about {{distance}}',
  wait: 'Wait {{duration}}',
  stops_one: '{{count}} stop',
  stops_other: '{{count}} stops',
  leavesIn: 'Leaves in {{minutes}} min',
  departed: 'Departed',
  later: 'Later departures',
  detailTitle: 'Trip',
  start: {
    title: 'Where to?',
    body: 'Choose a start and a destination to compare routes, with live delays.',
  },
  sameEndpoints: {
    title: 'You’re already there',
    body: 'Choose a different destination.',
  },
  noPlans: {
    title: 'No route found',
    body: 'Nothing runs around this time. Try another.',
    action: 'Change time',
  },
  offline: {
    title: 'Planning needs a connection',
    body: 'You’re offline. Favourites and saved boards still work.',
  },
  expired: {
    title: 'This plan no longer works',
    body: 'A connection may be late or cancelled.',
    action: 'See other options',
  },
};
