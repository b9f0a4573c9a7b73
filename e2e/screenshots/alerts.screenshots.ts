import { captureScene } from './capture';

captureScene('alerts', { path: '/alerts' });
captureScene('alerts-suspended', { path: '/alerts', server: { time: '21:30' } });
captureScene('alerts-normal', { path: '/alerts', server: { time: '13:00' } });
captureScene('alerts-feed-failed', {
  path: '/alerts',
  server: { fault: 'serverError', faultPath: 'Metro/Alert' },
});
