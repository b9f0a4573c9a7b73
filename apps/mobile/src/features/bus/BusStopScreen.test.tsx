import { screen, userEvent } from '@testing-library/react-native';

import { buildStation, toTime } from '../../../test/builders';
import { buildArrival, buildRouteSummary, buildStopBoard } from '../../../test/busBuilders';
import { renderApp } from '../../../test/renderApp';
import { markTipSeen } from './tips';

function openStop(fields) {
  markTipSeen('scheduled');
  const routes = { '/bus/stops/BUS%3ATPE1': buildStopBoard(fields) };
  return renderApp('bus/stops/BUS:TPE1', { routes });
}

const findButton = (name) => screen.findByRole('button', { name });

test('a live row reads as one sentence', async () => {
  await openStop({ arrivals: [buildArrival({ etaSec: 210 })] });

  expect(await findButton('307, To Fuyuan St, in 3 minutes, live')).toBeOnTheScreen();
});

test('a scheduled row says that it is scheduled', async () => {
  await openStop({ arrivals: [buildArrival({ scheduledTime: toTime('08:25') })] });

  expect(await findButton('307, To Fuyuan St, 08:25, Scheduled')).toBeOnTheScreen();
});

test('a nearby station shows its distance', async () => {
  await openStop({ nearbyStations: [{ ...buildStation(), distanceM: 180 }] });

  expect(await findButton('Taipei, TRA, 180 m')).toBeOnTheScreen();
});

test('a connecting route names the stop at which it calls', async () => {
  const stop = { stopId: 'BUS:TPE9', nameZh: '龍山寺', nameEn: 'Longshan Temple' };

  await openStop({
    connectingRoutes: [{ route: buildRouteSummary(), stop, direction: 0, distanceM: 240 }],
  });

  expect(await screen.findByText('Longshan Temple · 240 m')).toBeOnTheScreen();
});

test("a saved stop's card shows only the chosen routes", async () => {
  await openStop({
    arrivals: [buildArrival({ etaSec: 90 }), buildArrival({ etaSec: 400 }, '262')],
  });
  await userEvent.press(await findButton('Add to favourites'));

  await userEvent.press(await screen.findByRole('checkbox', { name: '262' }));
  await userEvent.press(await findButton('Save'));
  await userEvent.press(await findButton('Back'));

  const card = await findButton(/^Wanhua Station/);
  expect(card).toHaveTextContent(/262/);
  expect(card).not.toHaveTextContent(/307/);
});
