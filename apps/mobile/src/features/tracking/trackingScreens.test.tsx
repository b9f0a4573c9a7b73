import { act, screen, userEvent } from '@testing-library/react-native';

import {
  emitFix,
  isPositionStreamActive,
  useFakeSystem,
} from '../../../dev/fakes/trackingServices';
import { buildBusRoute, buildEstimate, buildEstimates } from '../../../test/busBuilders';
import { buildPlan, buildPlanResults } from '../../../test/planBuilders';
import { buildBoard, buildTrain } from '../../../test/railBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  buildLineLeg,
  buildRideStatus,
  getStopPosition,
  toEpochMs,
} from '../../../test/trackingBuilders';
import { useTips } from '../bus/tips';

const PLAN_LINK = 'plans/plan-1?origin=TRA:0&destination=TRA:5';
const RIDE = buildLineLeg(['08:06', '08:08', '08:10', '08:12', '08:14']);
const CONNECTION = buildLineLeg(['08:19', '08:25'], { firstStop: 4, trainNo: '456' });

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function startPlan(legs = [RIDE], options: Parameters<typeof renderApp>[1] = {}) {
  const routes = { '/plans': buildPlanResults([buildPlan(legs)]), ...options.routes };
  const api = await renderApp(PLAN_LINK, { ...options, routes });
  await press('Start trip');
  await advanceTime(1500);
  return api;
}

async function reachStop(stopNumber: number, clockTime: string) {
  jest.setSystemTime(toEpochMs(clockTime));
  await act(() => emitFix(getStopPosition(stopNumber)));
}

test('a started plan shows its boarding and its next alert', async () => {
  await startPlan();

  expect(screen.getByText('Stop 0 · Departs 08:06')).toBeOnTheScreen();
  expect(screen.getByText('Next alert at 08:01: Local 123 leaves in 5 min')).toBeOnTheScreen();
});

test('with notifications denied, the stop alert is a banner in the app', async () => {
  useFakeSystem.setState({ notificationPermission: 'blocked' });
  await startPlan();

  await reachStop(2, '08:09');

  expect(screen.getByRole('button', { name: /Get off in 2 stops/ })).toBeOnTheScreen();
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
});

test('with location denied, nothing is tracked and search is offered', async () => {
  await startPlan([RIDE], { device: { locationPermission: 'blocked' } });

  await press('Search stops and routes');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  expect(isPositionStreamActive()).toBe(false);
});

test('a trip that leaves in over 2 hours cannot start yet', async () => {
  await startPlan([buildLineLeg(['10:05', '10:15'])]);

  expect(screen.getByText(/^You can start tracking from 2 hours/)).toBeOnTheScreen();
});

test.each([
  [1, 'Enough time'],
  [2, 'Tight'],
  [6, 'Missed'],
])('a delay of %i min makes a 5 min transfer "%s"', async (delayMin, expected) => {
  await startPlan([RIDE, CONNECTION], {
    routes: { '/rides/trains/123': buildRideStatus(delayMin) },
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a missed transfer replans from the next stop in one tap', async () => {
  const api = await startPlan([RIDE, CONNECTION]);
  await reachStop(1.5, '08:15');

  await press('Replan');
  await advanceTime(500);

  const query = api.requests.filter(({ pathname }) => pathname === '/plans').at(-1)?.searchParams;
  expect([query?.get('origin'), query?.get('destination')]).toEqual(['TRA:2', 'TRA:5']);
});

test('the voice toggle speaks its confirmation', async () => {
  await startPlan();

  await press('Voice off');

  expect(useFakeSystem.getState().spokenTexts).toEqual(['Spoken alerts are on']);
});

test('ending a trip leads to its record', async () => {
  await startPlan();

  await press('End trip');
  await press('End and save');
  await press('View record');

  expect(await screen.findByText('Stop 0 → Stop 4')).toBeOnTheScreen();
});

test('the bar above the tabs leads back to the trip', async () => {
  await startPlan();
  await press('Back');
  await press('Back');

  await press(/Board at Stop 0, 08:06/);

  expect(await screen.findByRole('button', { name: 'End trip' })).toBeOnTheScreen();
});

test('a train starts a single ride to the chosen stop', async () => {
  await renderApp('trains/TRA/123?stopIndex=1', { routes: { '/trains/123': buildTrain() } });

  await press('Alert me');
  await press('Alert me at Hsinchu');

  expect(await screen.findByText('Taipei · Departs 08:10')).toBeOnTheScreen();
});

test('a board pins its next departure', async () => {
  await renderApp('stations/TRA:1000', { routes: { '/boards/tra/1000': buildBoard() } });

  await press('Pin to lock screen');

  expect(await screen.findByText('Local 123 To Hsinchu')).toBeOnTheScreen();
  expect(useFakeSystem.getState().countdown?.timeText).toBe('Departs 08:10 · Scheduled');
});

describe('a stop of a bus route', () => {
  async function openStop() {
    useTips.setState({ seenKeys: ['scheduled', 'noStop'] });
    await renderApp('bus/routes/TPE307', {
      routes: {
        '/bus/routes/TPE307': buildBusRoute(),
        '/bus/routes/TPE307/estimates': buildEstimates([
          buildEstimate({ stopIndex: 3, etaSec: 600 }),
        ]),
      },
      device: { position: { lat: 25.01, lon: 121.5175 } },
    });
    await press(/^Taipei Main/);
  }

  test('pins the next bus', async () => {
    await openStop();

    await press(/^Tell me when the bus is close/);
    await advanceTime(100);

    expect(useFakeSystem.getState().scheduled).toMatchObject([
      { title: '307 leaves in 5 min', atMs: toEpochMs('08:05') },
    ]);
  });

  test('starts a ride to it', async () => {
    await openStop();

    await press(/^Alert me at this stop/);

    expect(await screen.findByText(/^To Taipei Main · Arrive 08:1/)).toBeOnTheScreen();
  });
});

test('ending a trip removes its banner', async () => {
  await startPlan([buildLineLeg(['08:03', '08:13'])]);
  expect(screen.getByText('Local 123 leaves in 3 min')).toBeOnTheScreen();

  await press('End trip');
  await press('End and save');

  expect(screen.queryByText('Local 123 leaves in 3 min')).toBeNull();
});
