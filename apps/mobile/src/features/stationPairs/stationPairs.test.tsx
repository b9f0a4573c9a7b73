import { screen, userEvent } from '@testing-library/react-native';

import { HSINCHU, TAIPEI } from '../../../test/builders';
import { buildLeg } from '../../../test/planBuilders';
import { renderApp } from '../../../test/renderApp';

const { ride, departAt, arriveAt } = buildLeg('08:10', '09:20');
const RIDE = { ...ride, fromStop: TAIPEI, toStop: HSINCHU, departAt, arriveAt };
const DIRECT = {
  id: 'direct',
  departAt,
  arriveAt,
  rides: [RIDE],
  transferCount: 0,
  fare: null,
  isOvertaken: false,
};
const COMBINATION = { ...DIRECT, id: 'combination', rides: [RIDE, RIDE], transferCount: 1 };

function openPairs(plans, path = 'station-pairs?origin=TRA:1000&destination=TRA:1210') {
  return renderApp(path, {
    routes: { '/station-pairs': { liveStatus: 'notProvided', updatedAt: null, plans } },
  });
}

test('a row reads as one sentence with its fare', async () => {
  await openPairs([{ ...DIRECT, fare: { amount: 163, isPartial: false, isApproximate: true } }]);

  const name = '08:10 – 09:20, 1 h 10 min, Local 123, Direct · about $163';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('an overtaken train is marked', async () => {
  await openPairs([{ ...DIRECT, isOvertaken: true }]);

  expect(await screen.findByText('Overtaken')).toBeOnTheScreen();
});

test('Direct only hides combinations', async () => {
  await openPairs([DIRECT, COMBINATION]);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Direct only' }));

  expect(screen.queryByText('1 transfer')).toBeNull();
});

test('a combination expands to its rides', async () => {
  await openPairs([COMBINATION]);

  await userEvent.press(await screen.findByText('1 transfer'));

  expect(screen.getAllByText('Taipei → Hsinchu')).toHaveLength(2);
});

test('a picked date is requested', async () => {
  const api = await openPairs([DIRECT]);

  await userEvent.press(await screen.findByRole('button', { name: 'Today' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Later date' }));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(
    api.requests.findLast((url) => url.pathname === '/station-pairs').searchParams.get('date'),
  ).toBe('2027-03-09');
});

test('the last pair is remembered', async () => {
  await openPairs([DIRECT]);
  await screen.unmount();

  await openPairs([DIRECT], 'station-pairs');

  expect(await screen.findByText('Hsinchu (TRA)')).toBeOnTheScreen();
});
