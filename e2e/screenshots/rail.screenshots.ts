import { chooseInDevMenu } from '../fixtures';
import { captureScene } from './capture';

const BOARD = '/stations/TRA:1000';

captureScene('tra-board', { path: BOARD });
captureScene('tra-board-loading', { path: BOARD, server: { fault: 'timeout' }, isLoading: true });
captureScene('tra-board-stale', { path: BOARD, server: { fault: 'stale' } });
captureScene('tra-board-unavailable', { path: BOARD, server: { fault: 'serverError' } });
captureScene('tra-board-offline', { path: BOARD, act: (page) => chooseInDevMenu(page, 'offline') });
captureScene('tra-board-failed', {
  path: BOARD,
  prepare: (page) => page.route('**/boards/**', (route) => route.abort()),
});
captureScene('tra-board-service-ended', { path: '/stations/TRA:7332', server: { time: '23:30' } });
captureScene('thsr-board', { path: '/stations/THSR:1000?direction=southbound' });
captureScene('train', { path: '/trains/TRA/105?stopIndex=4', server: { time: '08:06' } });
captureScene('train-overnight', { path: '/trains/TRA/181', server: { time: '23:50' } });
captureScene('train-cancelled', { path: '/trains/TRA/4109' });
