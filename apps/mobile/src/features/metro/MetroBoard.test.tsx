import { screen, userEvent } from '@testing-library/react-native';

import { toTime } from '../../../test/builders';
import {
  buildMetroBoard,
  buildMetroDeparture,
  buildMetroService,
} from '../../../test/railBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { useFavorites } from '../favorites/store';

const LIVE = { estimatedTime: toTime('08:02'), hasSeconds: true };
const HEADWAY_BOARD = {
  services: [buildMetroService({ headway: { minMinutes: 4, maxMinutes: 10 } })],
  departures: [buildMetroDeparture('08:05', { isApproximate: true })],
};

async function openBoard(overrides: Parameters<typeof buildMetroBoard>[0] = {}) {
  const routes = { '/boards/metro/TRTC/BL12': buildMetroBoard(overrides) };
  await renderApp('stations/TRTC:BL12', { routes });
  await screen.findByText('Bannan Line');
}

test('a scheduled row reads as one sentence, with the first and last trains', async () => {
  await openBoard();

  const name = 'To Dingpu, in 4 minutes, Scheduled · Then 11 min, First 06:00 · Last 23:45';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a live countdown runs by the second', async () => {
  await openBoard({ departures: [buildMetroDeparture('08:01', LIVE)] });

  await advanceTime(15_000);

  expect(screen.getByText(/^1:4[45]$/)).toBeOnTheScreen();
});

test('a live train that is due reads as arriving', async () => {
  await openBoard({
    departures: [buildMetroDeparture('08:00', { estimatedTime: toTime('08:00') })],
  });

  expect(screen.getByText('Arriving')).toBeOnTheScreen();
});

test('the timetable alone never yields "Arriving"', async () => {
  await openBoard({ departures: [buildMetroDeparture('08:00')] });

  expect(screen.queryByText('Arriving')).toBeNull();
});

test('the next train takes over when one has left', async () => {
  await openBoard({
    departures: [
      buildMetroDeparture('08:00', { estimatedTime: toTime('08:00') }),
      buildMetroDeparture('08:07'),
    ],
  });

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: /^To Dingpu, in 6 minutes/ })).toBeOnTheScreen();
});

test('crowding is read out car by car', async () => {
  await openBoard({ departures: [buildMetroDeparture('08:01', { ...LIVE, crowding: [1, 4] })] });

  const name = /car 1 comfortable, car 2 crowded$/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a line without a timetable states its headway instead of a countdown', async () => {
  await openBoard(HEADWAY_BOARD);

  expect(screen.getByRole('button', { name: /^To Dingpu, Every 4–10 min/ })).toBeOnTheScreen();
});

test('outside service hours the board says so', async () => {
  await openBoard({ services: [buildMetroService({ lastTrainTime: toTime('07:00') })] });

  expect(screen.getByText('No trains are running at this hour')).toBeOnTheScreen();
});

test('a loop is labelled by its direction and next stop', async () => {
  await openBoard({ services: [buildMetroService({ isLoop: true })] });

  expect(screen.getByText('Anticlockwise via Ximen')).toBeOnTheScreen();
});

test('selecting a row lists its later trains', async () => {
  await openBoard();

  await userEvent.press(screen.getByRole('button', { name: /^To Dingpu/ }));

  expect(screen.getByText('Later: 08:12')).toBeOnTheScreen();
});

test('a favourite keeps the selected destination', async () => {
  await openBoard();

  await userEvent.press(screen.getByRole('button', { name: /^To Dingpu/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Add to favourites' }));

  expect(useFavorites.getState().favorites).toMatchObject([
    { refId: 'TRTC:BL12', destinationId: 'TRTC:BL01' },
  ]);
});
