import { captureScene } from './capture';

captureScene('more', { path: '/more' });
captureScene('appearance', { path: '/settings/appearance' });
