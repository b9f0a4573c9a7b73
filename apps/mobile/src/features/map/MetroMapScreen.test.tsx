import { fireEvent, screen } from '@testing-library/react-native';

import { buildMetroNetwork } from '../../../test/mapBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { layOutSchematic, routeEdge } from './schematic';

const renderMetroMap = (query = '') =>
  renderApp(`metro-map${query}`, { routes: { '/network': buildMetroNetwork() } });

test("a transfer station is one marker with each line's code", async () => {
  await renderMetroMap();

  expect(await screen.findByRole('button', { name: /^Central/ })).toHaveTextContent('BL02 R02');
});

test('codes are hidden when the view is too wide for them', async () => {
  await renderMetroMap();
  await screen.findByText('BL01');

  for (let count = 0; count < 4; count += 1) {
    await fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  }

  expect(screen.queryByText('BL01')).toBeNull();
});

test('pressing a station opens its board', async () => {
  await renderMetroMap();

  await fireEvent.press(await screen.findByRole('button', { name: 'East, BL03' }));
  await advanceTime(100);

  expect(screen.getByRole('heading', { name: 'East' })).toBeOnTheScreen();
});

test('a system without stations says so', async () => {
  await renderMetroMap('?operator=KRTC');

  expect(await screen.findByText('No map for this system yet')).toBeOnTheScreen();
});

test("an unknown operator in a link opens Taipei's map", async () => {
  await renderMetroMap('?operator=nonsense');

  expect(await screen.findByText('Blue Line')).toBeOnTheScreen();
});

test('the layout spaces a nearly straight line evenly', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 0.2, y: 0.02 },
    { x: 6, y: -0.5 },
  ];

  const [start, , end] = layOutSchematic(points, [
    [0, 1],
    [1, 2],
  ]);

  expect([end!.x - start!.x, end!.y - start!.y]).toEqual([expect.closeTo(2, 1), expect.closeTo(0)]);
});

test('an edge between two 45° directions gets one bend', () => {
  expect(routeEdge({ x: 0, y: 0 }, { x: 3, y: 1 })).toEqual([
    { x: 1, y: 1 },
    { x: 3, y: 1 },
  ]);
});
