import { screen, userEvent } from '@testing-library/react-native';

import { buildBikeStation } from '../../../test/busBuilders';
import { renderApp } from '../../../test/renderApp';

function openBoard(stations, locationPermission = 'granted') {
  const routes = { '/bikes/nearby': { liveStatus: 'live', updatedAt: null, stations } };
  return renderApp('bikes', { routes, device: { locationPermission } });
}

const findButton = (name) => screen.findByRole('button', { name });
const chooseFilter = async (name) => userEvent.press(await screen.findByRole('checkbox', { name }));

test('a row reads its counts and distance as one sentence', async () => {
  await openBoard([buildBikeStation({ eBikes: 3 })]);

  expect(
    await findButton('Shandao Temple, 12 bikes, Including 3 e-bikes, 9 free docks, 120 m'),
  ).toBeOnTheScreen();
});

test('a suspended station shows no count', async () => {
  await openBoard([buildBikeStation({ status: 'suspended', bikes: 8 })]);

  expect(await findButton('Shandao Temple, Suspended, 120 m')).not.toHaveTextContent(/8/);
});

test('unknown docks show as a dash', async () => {
  await openBoard([buildBikeStation({ docks: null })]);

  expect(await findButton(/120 m$/)).toHaveTextContent(/–docks/);
});

test.each([
  ['Has bikes', { bikes: 0 }, {}],
  ['E-bikes', {}, { eBikes: 2 }],
  ['Free docks', { docks: null }, {}],
  ['YouBike', { system: 'second' }, { system: 'electric' }],
  ['Moovo', {}, { system: 'second' }],
])('the %s filter keeps only matching stations', async (filter, excluded, included) => {
  await openBoard([
    buildBikeStation(excluded),
    buildBikeStation({ ...included, id: 'TPE02', nameEn: 'Huashan' }),
  ]);

  await chooseFilter(filter);

  expect(screen.getByRole('button', { name: /120 m$/ })).toHaveTextContent(/^Huashan/);
});

test('a filter without matches offers to show all', async () => {
  await openBoard([buildBikeStation()]);
  await chooseFilter('Moovo');

  await userEvent.press(await findButton('Show all'));

  expect(await findButton(/120 m$/)).toBeOnTheScreen();
});

test('with location blocked, the board offers a search of bike stations', async () => {
  await openBoard([], 'blocked');

  await userEvent.press(await findButton('Search instead'));

  expect(await screen.findByRole('searchbox', { name: 'Bike station name' })).toBeOnTheScreen();
});

test("a station's star puts its counts on Home", async () => {
  await renderApp('bikes/TPE01', { routes: { '/bikes/stations/TPE01': buildBikeStation() } });

  await userEvent.press(await findButton('Add to favourites'));
  await userEvent.press(await findButton('Back'));

  expect(await findButton(/^Shandao Temple/)).toHaveTextContent(/12bikes9docks/);
});
