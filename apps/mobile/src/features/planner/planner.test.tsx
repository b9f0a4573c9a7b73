import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildStation, HSINCHU } from '../../../test/builders';
import { buildErrorResponse } from '../../../test/fakeApi';
import { buildLeg, buildPlan, buildPlanResults } from '../../../test/planBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { usePlannerPreferences } from './preferences';

const PLAN_LINK = 'plan?origin=TRA:1000&destination=TRA:1210';

const openPlanner = (results = buildPlanResults(), device = {}) =>
  renderApp(PLAN_LINK, { routes: { '/plans': results }, device });
const getLastPlanParams = (api) =>
  api.requests.findLast((url) => url.pathname === '/plans').searchParams;

test('choosing the second endpoint shows options', async () => {
  const routes = {
    '/search': { stations: [buildStation(HSINCHU)], busStops: [] },
    '/plans': buildPlanResults(),
  };
  await renderApp('plan?origin=TRA:1000', { routes });

  await userEvent.press(await screen.findByRole('button', { name: 'To' }));
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'hsinchu');
  await userEvent.press(await screen.findByRole('button', { name: 'Hsinchu, TRA' }));

  expect(await screen.findByText('08:10 – 09:20')).toBeOnTheScreen();
});

test('Swap reverses the request', async () => {
  const api = await openPlanner();

  await userEvent.press(await screen.findByRole('button', { name: 'Swap start and destination' }));

  expect(getLastPlanParams(api).get('origin')).toBe('TRA:1210');
});

test('an arrival time is sent in Taipei time', async () => {
  const api = await openPlanner();

  await userEvent.press(await screen.findByRole('button', { name: 'Leave now' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Arrive by' }));
  await userEvent.press(screen.getByRole('button', { name: 'Later time' }));
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(getLastPlanParams(api).get('arriveBy')).toBe('2027-03-08T08:30:00+08:00');
});

test('the timeline shows the wait at a transfer', async () => {
  await openPlanner(
    buildPlanResults([
      buildPlan([buildLeg('08:10', '08:30'), buildLeg('08:37', '09:20', { waitMin: 7 })]),
    ]),
  );

  await userEvent.press(await screen.findByText('08:10 – 09:20'));

  expect(await screen.findByText('Wait 7 min')).toBeOnTheScreen();
});

test('a plan that is no longer offered says so', async () => {
  await renderApp('plans/gone?origin=TRA:1000&destination=TRA:1210', {
    routes: { '/plans': buildPlanResults() },
  });

  expect(await screen.findByText('This plan no longer works')).toBeOnTheScreen();
});

test('a date outside the timetable is explained', async () => {
  await openPlanner(() => buildErrorResponse(422, 'dateOutOfRange'));

  expect(await screen.findByText('No timetable for this date yet')).toBeOnTheScreen();
});

test('offline, the planner is disabled with a message', async () => {
  await openPlanner(buildPlanResults(), { isConnected: false });

  expect(await screen.findByText('Planning needs a connection')).toBeOnTheScreen();
});

test('an unchecked mode is left out of the request', async () => {
  const api = await openPlanner();

  await userEvent.press(await screen.findByRole('button', { name: 'All modes' }));
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Bus' }));

  expect(getLastPlanParams(api).get('modes')).toBe('tra,thsr,metro,coach,afr');
});

test('the first mile can be made by scooter', async () => {
  const api = await openPlanner();

  await userEvent.press(await screen.findByRole('button', { name: 'Walk' }));
  await userEvent.press((await screen.findAllByRole('tab', { name: 'Scooter' }))[0]);

  expect(getLastPlanParams(api).get('firstMileMode')).toBe('scooter');
});

test('with location allowed, a trip starts from the current position', async () => {
  const options = {
    routes: { '/plans': buildPlanResults() },
    device: { locationPermission: 'granted' },
  };

  const api = await renderApp('plan?destination=TRA:1210', options);
  await screen.findByText('08:10 – 09:20');

  expect(getLastPlanParams(api).get('origin')).toBe('25.0466,121.5175');
});

test('a saved home is one tap away as the destination', async () => {
  usePlannerPreferences.setState({ home: { id: '24.8000,120.9700', nameZh: '', nameEn: '' } });
  const api = await renderApp('plan?origin=TRA:1000', { routes: { '/plans': buildPlanResults() } });

  await userEvent.press(await screen.findByRole('button', { name: 'Home, Point on the map' }));

  expect(getLastPlanParams(api).get('destination')).toBe('24.8000,120.9700');
});

test('a total with an unknown part reads "from"', async () => {
  await openPlanner(
    buildPlanResults([
      { ...buildPlan(), fare: { amount: 1490, isPartial: true, isApproximate: false } },
    ]),
  );

  expect(await screen.findByText('from $1,490 · Direct')).toBeOnTheScreen();
});

test.each([
  [3, 1],
  [4, 0],
])('a wait of %d min shows %d tight transfers', async (waitMin, expectedCount) => {
  await openPlanner(
    buildPlanResults([
      buildPlan([buildLeg('08:10', '08:30'), buildLeg('08:34', '09:20', { waitMin })]),
    ]),
  );

  await userEvent.press(await screen.findByText('08:10 – 09:20'));

  expect(screen.queryAllByText('Tight transfer')).toHaveLength(expectedCount);
});

test('a point chosen on the map becomes the destination', async () => {
  const api = await renderApp('plan?origin=TRA:1000', { routes: { '/plans': buildPlanResults() } });
  await userEvent.press(await screen.findByRole('button', { name: 'To' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Choose on the map' }));
  await fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await advanceTime(1000);

  await userEvent.press(await screen.findByRole('button', { name: 'Use this point' }));

  expect(getLastPlanParams(api).get('destination')).toMatch(/^23\.\d{4},12\d\.\d{4}$/);
});

test('an empty result says why', async () => {
  await openPlanner({ ...buildPlanResults([]), emptyReason: 'noStopNearDestination' });

  expect(await screen.findByText('No stop near the destination')).toBeOnTheScreen();
});

test('a shared plan holds no coordinates', async () => {
  const shareText = jest.fn();
  await renderApp('plans/plan-1?origin=25.0466,121.5175&destination=TRA:1210', {
    routes: { '/plans': buildPlanResults() },
    services: { shareText },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(shareText).toHaveBeenCalledWith(
    'Mon, Mar 8 · 08:10 – 09:20 · Direct\n08:10 Local 123 · Taipei → Hsinchu',
  );
});

test('Later continues from the last regular option, not from a labelled alternative', async () => {
  const cheapest = {
    ...buildPlan([buildLeg('08:50', '11:00')]),
    id: 'plan-2',
    labels: ['cheapest'],
  };
  const api = await openPlanner(buildPlanResults([buildPlan(), cheapest]));

  await userEvent.press(await screen.findByRole('button', { name: 'Later' }));

  expect(getLastPlanParams(api).get('departAt')).toBe('2027-03-08T08:11:00+08:00');
});
