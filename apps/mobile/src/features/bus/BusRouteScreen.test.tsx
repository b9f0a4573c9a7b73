import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { toTime } from '../../../test/builders';
import {
  buildBusRoute,
  buildBusTrip,
  buildEstimate,
  buildEstimates,
  buildVehicle,
  BUS_STOPS,
} from '../../../test/busBuilders';
import { buildErrorResponse } from '../../../test/fakeApi';
import { advanceTime, renderApp } from '../../../test/renderApp';

const ROUTE_PATH = '/bus/routes/TPE307';
const ESTIMATES_PATH = `${ROUTE_PATH}/estimates`;

function openRoute(live, { route = buildBusRoute(), timetable, device, query = '' } = {}) {
  const routes = {
    [ROUTE_PATH]: route,
    [ESTIMATES_PATH]: live,
    [`${ROUTE_PATH}/timetable`]: timetable,
  };
  return renderApp(`bus/routes/TPE307${query}`, { routes, device });
}

async function openTimetable(fields) {
  const empty = { serviceDate: '2027-03-08', isHolidaySchedule: false, trips: [], headways: [] };
  await openRoute(buildEstimates([]), { timetable: { ...empty, ...fields } });
  await userEvent.press(await findButton('Today’s timetable'));
}

const findButton = (name) => screen.findByRole('button', { name });
const choosePattern = async (name) =>
  userEvent.press(await screen.findByRole('checkbox', { name }));

test('a pattern keeps only the plates confirmed for it', async () => {
  const vehicles = [
    buildVehicle({ plate: 'AAA-1', patternId: 'juguang' }),
    buildVehicle({ plate: 'BBB-2', patternId: 'xizang' }),
    buildVehicle({ plate: 'CCC-3', patternId: null }),
  ];
  await openRoute(buildEstimates([], vehicles));
  expect(await screen.findAllByText(/^[A-C]{3}-\d$/)).toHaveLength(3);

  await choosePattern('Via Juguang');

  expect(screen.getByText(/^[A-C]{3}-\d$/)).toHaveTextContent('AAA-1');
});

test('an estimate without a pattern shows only under All', async () => {
  const estimates = [
    buildEstimate({ etaSec: 150 }),
    buildEstimate({ etaSec: 570, patternId: 'juguang' }),
  ];
  await openRoute(buildEstimates(estimates));
  await findButton('Wanhua Station, in 2 minutes, live');

  await choosePattern('Via Juguang');

  expect(await findButton('Wanhua Station, in 9 minutes, live')).toBeOnTheScreen();
});

test('a pattern hides the stops that it skips', async () => {
  await openRoute(buildEstimates([]));

  await choosePattern('Via Juguang');

  expect(screen.queryByText('Xizang Road')).toBeNull();
});

test('a moving bus is shown at the next stop of its own pattern', async () => {
  await openRoute(buildEstimates([], [buildVehicle({ patternId: 'juguang', isAtStop: false })]));

  expect(await findButton('Taipei Main, No estimate, bus EAL-0562')).toBeOnTheScreen();
});

test("a direction's tab shows that direction's estimates", async () => {
  await openRoute(buildEstimates([buildEstimate({ direction: 1, stopIndex: 0, etaSec: 30 })]));

  await userEvent.press(await screen.findByRole('tab', { name: 'To Banqiao' }));

  expect(await findButton('Taipei Main, Arriving, live')).toBeOnTheScreen();
});

test('a link with an invalid direction opens the first one', async () => {
  await openRoute(buildEstimates([]), { query: '?direction=abc' });

  expect(await screen.findByRole('tab', { name: 'To Fuyuan St' })).toBeSelected();
});

describe('a loop', () => {
  const route = buildBusRoute({ isLoop: true, stops: [...BUS_STOPS, BUS_STOPS[0]] });

  test('has Loop as its direction', async () => {
    await openRoute(buildEstimates([]), { route });

    expect(await screen.findByRole('tab', { name: 'Loop' })).toBeOnTheScreen();
  });

  test("shows an estimate at only one of a stop's two calls", async () => {
    const estimate = buildEstimate({ stopId: 'BUS:TPE0', stopIndex: 4, etaSec: 210 });

    await openRoute(buildEstimates([estimate]), { route });

    expect(await screen.findAllByText('3 min')).toHaveLength(1);
  });
});

test('the stop nearest to the rider shows its distance', async () => {
  await openRoute(buildEstimates([]), { device: { locationPermission: 'granted' } });

  expect(await findButton(/^Taipei Main.*nearest stop, 100 m$/)).toBeOnTheScreen();
});

test('after 180 s in the background, the countdown has moved and is marked old', async () => {
  const api = await openRoute(buildEstimates([buildEstimate({ etaSec: 310 })]));
  await screen.findByText('5 min');
  await act(() => focusManager.setFocused(false));
  api.routes[ESTIMATES_PATH] = () => new Promise(() => undefined);

  await advanceTime(180_000);
  await act(() => focusManager.setFocused(true));

  expect(screen.getByText('2 min')).toBeOnTheScreen();
  expect(screen.getByText('Updated 08:00')).toBeOnTheScreen();
  expect(api.countRequests(ESTIMATES_PATH)).toBe(2);
});

test('failed estimates leave the stops on screen with a notice', async () => {
  await openRoute(() => buildErrorResponse(503));

  await advanceTime(3000);

  expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Wanhua Station')).toBeOnTheScreen();
});

test('an unknown route says that it was not found', async () => {
  await renderApp('bus/routes/unknown');

  expect(await screen.findByText('We couldn’t find this')).toBeOnTheScreen();
});

describe.each([
  ['Buses are skipping a stop', { stopStatus: 'noStop' }],
  ['Grey times are scheduled', { scheduledTime: toTime('08:22') }],
])('the tip "%s"', (title, fields) => {
  test('shows once', async () => {
    const live = buildEstimates([buildEstimate(fields)]);
    await openRoute(live);
    await screen.findByText(title);
    await userEvent.press(await findButton('Got it'));
    await screen.unmount();

    await openRoute(live);

    await findButton(/^Wanhua Station, (Traffic: no stop|08:22)/);
    expect(screen.queryByText(title)).toBeNull();
  });
});

describe("today's timetable", () => {
  test('labels a trip with its pattern and operator', async () => {
    await openTimetable({ trips: [buildBusTrip(toTime('08:30'))] });

    expect(await screen.findByText('Via Juguang · Taipei Bus')).toBeOnTheScreen();
  });

  test('says when it is the holiday schedule', async () => {
    await openTimetable({ isHolidaySchedule: true });

    expect(await screen.findByText('Holiday schedule')).toBeOnTheScreen();
  });

  test("lists the previous day's trips under their date", async () => {
    const trip = buildBusTrip(toTime('23:50', '2027-03-07'), { serviceDate: '2027-03-07' });

    await openTimetable({ trips: [trip, buildBusTrip(toTime('08:30'))] });

    expect(await screen.findByText('Past midnight from Sun, Mar 7')).toBeOnTheScreen();
    expect(screen.getByText('23:50')).toBeOnTheScreen();
  });

  test('keeps earlier trips behind a button', async () => {
    await openTimetable({ trips: [buildBusTrip(toTime('06:00')), buildBusTrip(toTime('08:30'))] });
    await screen.findByText('08:30');
    expect(screen.queryByText('06:00')).toBeNull();

    await userEvent.press(await findButton('Show earlier'));

    expect(screen.getByText('06:00')).toBeOnTheScreen();
  });
});

test('a saved stop of a route counts down on Home', async () => {
  await openRoute(buildEstimates([buildEstimate({ etaSec: 400, followingEtaSec: 930 })]));
  await userEvent.press(await findButton(/^Wanhua Station/));

  await userEvent.press(await findButton(/^Add to favourites, /));
  await userEvent.press(await findButton('Back'));

  expect(await findButton(/307.*Wanhua Station.*6.*To Fuyuan St.*Then 15 min/)).toBeOnTheScreen();
});
