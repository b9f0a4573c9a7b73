import { LOCATION_GRANTED, TIPS_SEEN } from '../sampleStores';
import { captureScene } from './capture';

const stores = { ...LOCATION_GRANTED, ...TIPS_SEEN };
const ROUTE_307 = '/bus/routes/TPE16111';
const STOP = '/bus/stops/BUS:TPE112';
const clickButton = (name: RegExp) => (page) => page.getByRole('button', { name }).first().click();
const openTimetable = clickButton(/timetable|今日時刻表/);

captureScene('bus-route', { path: ROUTE_307, stores });
captureScene('bus-route-tip', { path: ROUTE_307 });
captureScene('bus-route-actions', {
  path: ROUTE_307,
  stores,
  act: clickButton(/nearest stop|最近的站牌/),
});
captureScene('bus-route-unavailable', {
  path: '/bus/routes/TPE10850',
  stores,
  server: { fault: 'serverError' },
});
captureScene('bus-route-loop', {
  path: '/bus/routes/TPE17001',
  stores,
  server: { fault: 'stale' },
});
captureScene('bus-route-100-stops', { path: '/bus/routes/TPE10100', stores });
captureScene('bus-route-late', {
  path: '/bus/routes/TPE10390',
  stores,
  server: { time: '23:55' },
});
captureScene('bus-timetable', { path: '/bus/routes/THB1619', stores, act: openTimetable });
captureScene('bus-timetable-night', {
  path: '/bus/routes/TPE10390',
  stores,
  server: { time: '00:30' },
  act: openTimetable,
});
captureScene('bus-stop', { path: STOP, stores });
captureScene('bus-stop-save', { path: STOP, stores, act: clickButton(/Add to fav|加入常用/) });
captureScene('bikes', { path: '/bikes', stores });
captureScene('bike-station', { path: '/bikes/TPE01' });
captureScene('bike-station-suspended', { path: '/bikes/TPE04' });
