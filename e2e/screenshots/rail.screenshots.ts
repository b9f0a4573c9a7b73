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
captureScene('thsr-board-destination', { path: '/stations/THSR:1000?destinationId=THSR:1030' });
captureScene('thsr-board-no-seats', {
  path: '/stations/THSR:1040',
  server: { fault: 'serverError', faultPath: 'AvailableSeat' },
});
captureScene('afr-board', { path: '/stations/AFR:378' });
captureScene('metro-board', { path: '/stations/TRTC:BL12' });
captureScene('metro-board-selected', { path: '/stations/TRTC:BR10?destinationId=TRTC:BL23' });
captureScene('metro-board-unavailable', {
  path: '/stations/TRTC:BR10',
  server: { fault: 'serverError' },
});
captureScene('metro-board-service-ended', {
  path: '/stations/TRTC:BR10',
  server: { time: '02:00' },
});
captureScene('metro-board-airport', { path: '/stations/TYMC:A8' });
captureScene('metro-board-loop', { path: '/stations/LRT_KAOHSIUNG:C14' });
captureScene('metro-board-headway', { path: '/stations/TMRT:G17' });
captureScene('train-thsr', { path: '/trains/THSR/0605?stopIndex=1' });
captureScene('train-afr', { path: '/trains/AFR/5', server: { time: '11:00' } });
captureScene('train-ticket-required', { path: '/trains/TRA/405' });
captureScene('train', { path: '/trains/TRA/105?stopIndex=4', server: { time: '08:06' } });
captureScene('train-overnight', { path: '/trains/TRA/181', server: { time: '23:50' } });
captureScene('train-cancelled', { path: '/trains/TRA/4109' });
