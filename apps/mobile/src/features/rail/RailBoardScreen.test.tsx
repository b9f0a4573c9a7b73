import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useDevState } from '../../../dev/fakes/devState';
import { toTime } from '../../../test/builders';
import { buildErrorResponse } from '../../../test/fakeApi';
import { buildBoard, buildDeparture, buildTrain } from '../../../test/railBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';

const BOARD_PATH = '/boards/tra/1000';

const openBoard = (board = buildBoard(), device = {}) =>
  renderApp('stations/TRA:1000', {
    routes: { [BOARD_PATH]: board, '/trains/123': buildTrain() },
    device,
  });

test('a delayed row reads as one sentence', async () => {
  const delay = { status: 'delayed', delayMin: 4, estimatedTime: toTime('08:14'), platform: '3A' };
  await openBoard(buildBoard({ departures: [buildDeparture('08:10', delay)] }));

  const name = 'Local 123, To Hsinchu, 08:14, in 14 minutes, 4 min late, live, Platform 3A';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a status from a newer server reads as scheduled', async () => {
  await openBoard(buildBoard({ departures: [buildDeparture('08:10', { status: 'diverted' })] }));

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

test('a direction chip hides the other direction', async () => {
  await openBoard(
    buildBoard({
      departures: [
        buildDeparture('08:10'),
        buildDeparture('08:12', { trainNo: '2', direction: 'clockwise' }),
      ],
    }),
  );

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Via Songshan' }));

  expect(screen.getAllByText(/^08:1\d$/).map((text) => text.children[0])).toEqual(['08:12']);
});

test('arrivals name where each train comes from', async () => {
  await openBoard(buildBoard({ arrivals: [buildDeparture('08:08')] }));

  await userEvent.press(await screen.findByRole('button', { name: 'Departures' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Arrivals' }));

  expect(await screen.findByText('From Songshan')).toBeOnTheScreen();
});

test('a row opens the run of its own service date', async () => {
  const api = await openBoard(
    buildBoard({ departures: [buildDeparture('08:10', { serviceDate: '2027-03-07' })] }),
  );

  await userEvent.press(await screen.findByText('08:10'));

  expect(api.requests.find((url) => url.pathname === '/trains/123').search).toBe(
    '?operator=TRA&serviceDate=2027-03-07',
  );
});

test('data older than two minutes shows its time', async () => {
  await openBoard(buildBoard({ updatedAt: toTime('07:57') }));

  expect(await screen.findByText('Updated 07:57')).toBeOnTheScreen();
});

test('a source outage says that live data is unavailable', async () => {
  await openBoard(buildBoard({ liveStatus: 'unavailable', updatedAt: null }));

  expect(await screen.findByText('Live data unavailable')).toBeOnTheScreen();
});

test('after the last train the board says so', async () => {
  await openBoard(
    buildBoard({
      departures: [buildDeparture('05:00', { scheduledTime: toTime('05:00', '2027-03-09') })],
    }),
  );

  expect(await screen.findByText('No more trains today')).toBeOnTheScreen();
});

test('Retry loads the board after a failed request', async () => {
  const api = await openBoard(() => buildErrorResponse(503));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  api.routes[BOARD_PATH] = buildBoard();
  await userEvent.press(retryButton);

  expect(await screen.findByText('08:10')).toBeOnTheScreen();
});

test('a failed refresh keeps the rows', async () => {
  const api = await openBoard();

  api.routes[BOARD_PATH] = () => buildErrorResponse(503);
  await advanceTime(25_000);

  expect([screen.getByText(/^Couldn’t refresh/), screen.getByText('08:10')]).toHaveLength(2);
});

test('a relaunch offline shows the cached board with its time', async () => {
  await openBoard();
  await advanceTime(2000);
  await screen.unmount();

  await openBoard(buildBoard(), { isConnected: false });

  expect(await screen.findByText('You’re offline. Showing times from 08:00.')).toBeOnTheScreen();
});

test('a departed train leaves a cached board', async () => {
  await openBoard(buildBoard({ departures: [buildDeparture('08:00')] }));

  await act(() => useDevState.setState({ isConnected: false }));
  await advanceTime(61_000);

  expect(screen.queryByText('To Hsinchu')).toBeNull();
});

test('the board refreshes while it is visible', async () => {
  const api = await openBoard();

  await advanceTime(41_000);

  expect(api.countRequests(BOARD_PATH)).toBe(3);
});

test('the board stops refreshing under another screen', async () => {
  const api = await openBoard();

  await userEvent.press(await screen.findByText('08:10'));
  await advanceTime(41_000);

  expect(api.countRequests(BOARD_PATH)).toBe(1);
});

test('the board stops refreshing in the background', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener');
  addListener.mockClear();
  const api = await openBoard();

  await act(() => addListener.mock.calls.forEach(([, listener]) => listener('background')));
  await advanceTime(41_000);

  expect(api.countRequests(BOARD_PATH)).toBe(1);
});
