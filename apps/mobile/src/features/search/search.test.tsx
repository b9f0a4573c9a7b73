import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildStation } from '../../../test/builders';
import {
  buildBikeStation,
  buildRouteSummary,
  buildSearchResults,
  WANHUA_STOP,
} from '../../../test/busBuilders';
import { renderApp } from '../../../test/renderApp';

async function search(text, results) {
  await renderApp('search', { routes: { '/search': buildSearchResults(results) } });
  await fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

async function typeOnKeypad(...keys) {
  const results = buildSearchResults({ busRoutes: [buildRouteSummary()] });
  const api = await renderApp('search?mode=keypad', { routes: { '/search': results } });
  for (const name of keys) await userEvent.press(await screen.findByRole('button', { name }));
  return api.requests.at(-1).searchParams.get('query');
}

test('results never write to the field, so a Zhuyin composition survives', async () => {
  await search('台ㄅㄟ', { stations: [buildStation()] });

  await screen.findByText('Taipei');

  const { value, defaultValue } = screen.getByRole('searchbox').props;
  expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '' });
});

test('a query without matches is quoted back', async () => {
  await search('xyz', {});

  expect(await screen.findByText('No results for “xyz”')).toBeOnTheScreen();
});

test('a chosen station is offered as a recent search', async () => {
  await search('taipei', { stations: [buildStation()] });
  await userEvent.press(await screen.findByText('Taipei'));
  await screen.unmount();

  await renderApp('search');

  expect(await screen.findByRole('button', { name: 'Taipei, TRA' })).toBeOnTheScreen();
});

test('allowing location lists the nearest stations', async () => {
  await renderApp('search');

  await userEvent.press(await screen.findByRole('button', { name: 'Allow location' }));

  expect(await screen.findByRole('button', { name: 'Taipei, TRA, 140 m' })).toBeOnTheScreen();
});

test('results are grouped by kind', async () => {
  await search('taipei', {
    stations: [buildStation()],
    busRoutes: [buildRouteSummary()],
    coachRoutes: [buildRouteSummary({ id: 'THB1819', isCoach: true })],
    busStops: [WANHUA_STOP],
    bikeStations: [buildBikeStation()],
  });

  await screen.findByText('Stations');

  expect(screen.getAllByRole('heading').map(({ children }) => children[0])).toEqual([
    'Stations',
    'Bus routes',
    'Coach routes',
    'Bus stops',
    'Bike stations',
  ]);
});

test('a coach result shows its endpoints', async () => {
  const coach = buildRouteSummary({ isCoach: true, endpointsEn: ['Taipei', 'Xigang'] });

  await search('1630', { coachRoutes: [coach] });

  expect(await screen.findByText('Taipei – Xigang')).toBeOnTheScreen();
});

test('the keypad types a prefix and digits', async () => {
  expect(await typeOnKeypad('Red', '3', '0')).toBe('紅30');
});

test('More reaches the other prefixes', async () => {
  expect(await typeOnKeypad('More', 'F', '1')).toBe('F1');
});

test('Backspace removes a two-character suffix at once', async () => {
  await typeOnKeypad('3', '0', 'Trunk', 'Backspace');

  expect(screen.getByText('30')).toBeOnTheScreen();
});

test('the text keyboard continues from what the keypad typed', async () => {
  await typeOnKeypad('3', '0', 'Use the text keyboard');

  expect(screen.getByRole('searchbox').props.defaultValue).toBe('30');
});

test("a search sends the rider's position to about 1 km", async () => {
  const api = await renderApp('search', { device: { locationPermission: 'granted' } });

  await fireEvent.changeText(await screen.findByRole('searchbox'), '307');

  expect(api.requests.at(-1).search).toBe('?query=307&lat=25.05&lon=121.52');
});
