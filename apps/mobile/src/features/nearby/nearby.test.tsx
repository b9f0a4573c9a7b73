import { screen, userEvent } from '@testing-library/react-native';

import { buildStation, HSINCHU, LOCAL_ROUTE, toTime } from '../../../test/builders';
import { buildArrival, buildBikeStation, buildNearby } from '../../../test/busBuilders';
import { renderApp } from '../../../test/renderApp';
import { listNearbyItems } from './nearbyItems';

const STATION = { ...buildStation(), distanceM: 180 };
const NOW_MS = Date.parse(toTime('08:00'));

function buildDirection(...clockTimes) {
  const train = { route: LOCAL_ROUTE, destination: HSINCHU, isLive: true, headway: null };
  return {
    station: STATION,
    trains: clockTimes.map((clockTime) => ({ ...train, departureTime: toTime(clockTime) })),
  };
}

function openHome(nearby, locationPermission = 'granted') {
  return renderApp('', {
    routes: { '/nearby-departures': nearby },
    device: { locationPermission },
  });
}

const countItems = (estimate, elapsedSec) =>
  listNearbyItems(buildNearby([buildArrival(estimate)]), NOW_MS + elapsedSec * 1000).length;
const findButton = (name) => screen.findByRole('button', { name });

test.each([
  [300, 1],
  [301, 0],
])('data that is %d s old lists %d buses', (elapsedSec, expectedCount) => {
  expect(countItems({ etaSec: 900 }, elapsedSec)).toBe(expectedCount);
});

test.each([
  [89, 1],
  [90, 0],
])('%d s after an estimate of 30 s, %d buses are listed', (elapsedSec, expectedCount) => {
  expect(countItems({ etaSec: 30 }, elapsedSec)).toBe(expectedCount);
});

test('a late bus that has not departed stays listed', () => {
  expect(countItems({ stopStatus: 'notDeparted', scheduledTime: toTime('07:55') }, 0)).toBe(1);
});

test('a train that has left gives way to the next one', () => {
  const nearby = buildNearby([], { trainDirections: [buildDirection('07:58', '08:06')] });

  expect(listNearbyItems(nearby, NOW_MS)[0].train.departureTime).toBe(toTime('08:06'));
});

test('buses and trains are listed soonest first', async () => {
  const arrivals = [buildArrival({ etaSec: 570 }, '262'), buildArrival({ etaSec: 150 })];

  await openHome(buildNearby(arrivals, { trainDirections: [buildDirection('08:06')] }));

  const rows = await screen.findAllByRole('button', { name: /, live, / });
  expect(rows.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
    '307, To Fuyuan St, in 2 minutes, live, Wanhua Station · 120 m',
    'Local, To Hsinchu, in 5 minutes, live, Taipei · 180 m',
    '262, To Fuyuan St, in 9 minutes, live, Wanhua Station · 120 m',
  ]);
});

describe('at a busy stop', () => {
  const arrivals = Array.from({ length: 12 }, (_, index) =>
    buildArrival({ etaSec: 90 + index }, `${200 + index}`),
  );
  const nearby = buildNearby(arrivals, { trainDirections: [buildDirection('08:30')] });

  test('a later train is still listed', async () => {
    await openHome(nearby);

    expect(await findButton(/^Local, To Hsinchu/)).toBeOnTheScreen();
  });

  test('Show all lists the remaining buses', async () => {
    await openHome(nearby);

    await userEvent.press(await findButton('Show all 13'));

    expect(screen.getByText('211')).toBeOnTheScreen();
  });
});

test('bike stations in range are listed', async () => {
  await openHome(buildNearby([], { bikeStations: [buildBikeStation()] }));

  expect(await findButton('Shandao Temple, 12 bikes, 9 free docks, 120 m')).toBeOnTheScreen();
});

test('with nothing in range, the nearest stations show their distances', async () => {
  await openHome(buildNearby([], { nearestStations: [{ ...STATION, distanceM: 2400 }] }));

  expect(await findButton('Taipei, TRA, 2.4 km')).toBeOnTheScreen();
});

test('allowing location loads the list', async () => {
  await openHome(buildNearby([buildArrival({ etaSec: 150 })]), 'undetermined');

  await userEvent.press(await findButton('Allow location'));

  expect(await findButton(/^307, To Fuyuan St/)).toBeOnTheScreen();
});

test('with location blocked, search is offered', async () => {
  await openHome(buildNearby([]), 'blocked');

  await userEvent.press(await findButton('Search instead'));

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
