import { captureScene } from './capture';

captureScene('station-list', { path: '/map' });
