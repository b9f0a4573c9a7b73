import { captureScene } from './capture';

const OPTIONS = '/plan?origin=TRA:0990&destination=TRA:3300';

captureScene('plan-empty', { path: '/plan' });
captureScene('plan-options', { path: OPTIONS });
captureScene('plan-time', {
  path: OPTIONS,
  act: (page) => page.getByRole('button', { name: /Leave now|現在出發/ }).click(),
});
captureScene('plan-detail', {
  path: OPTIONS,
  act: (page) => page.getByRole('button', { name: /Fastest|最快/ }).click(),
});
