import { act } from '@testing-library/react-native';

import { toTime } from '../../../test/builders';
import { buildBusRoute, buildEstimate, BUS_STOPS } from '../../../test/busBuilders';
import { buildErrorResponse } from '../../../test/fakeApi';
import { buildBoard, buildDeparture } from '../../../test/railBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { addFavorite, useFavorites } from '../favorites/store';
import { useSettings } from '../settings/store';

const BOARD_PATH = '/boards/tra/1000';
const TAIPEI = {
  type: 'station',
  refId: 'TRA:1000',
  operator: 'TRA',
  nameZh: '臺北',
  nameEn: 'Taipei',
};
const ROUTE_307 = {
  type: 'route',
  refId: 'TPE307',
  nameZh: '307',
  nameEn: '307',
  direction: 0,
  stop: BUS_STOPS[1],
};

async function launchWithFavorite(favorite: object, routes = {}) {
  const widgets = { update: jest.fn(), setBackgroundRefresh: jest.fn() };
  addFavorite(favorite);
  const api = await renderApp('about', { routes, services: { widgets } });
  return {
    api,
    getContent: () => widgets.update.mock.lastCall[0],
    getBoard: () => widgets.update.mock.lastCall[0].boards[0],
    refreshInBackground: () => act(widgets.setBackgroundRefresh.mock.lastCall[0]),
  };
}

function launchWithTrains(...departures: object[]) {
  return launchWithFavorite(TAIPEI, { [BOARD_PATH]: buildBoard({ departures }) });
}

function launchWithEstimate(overrides: object) {
  const live = { updatedAt: toTime('08:00'), liveStatus: 'live', vehicles: [] };
  return launchWithFavorite(ROUTE_307, {
    '/bus/routes/TPE307': buildBusRoute(),
    '/bus/routes/TPE307/estimates': { ...live, estimates: [buildEstimate(overrides)] },
  });
}

test('a station board links to its screen and states its update time', async () => {
  const { getBoard } = await launchWithTrains();

  expect(getBoard()).toMatchObject({
    title: 'Taipei',
    badge: 'TRA',
    url: expect.stringMatching(/^daohang:\/\/stations\/TRA(:|%3A)1000$/),
    updatedText: 'Updated 3/8 08:00',
  });
});

test('a delayed train shows and expires at its estimated time', async () => {
  const delay = { status: 'delayed', delayMin: 4, estimatedTime: toTime('08:14') };

  const { getBoard } = await launchWithTrains(buildDeparture('08:10', delay));

  expect(getBoard().departures).toMatchObject([
    { time: '08:14', status: '4 min late', expiresAtMs: Date.parse(toTime('08:15')) },
  ]);
});

test('a cancelled train is left out', async () => {
  const { getBoard } = await launchWithTrains(buildDeparture('08:10', { status: 'cancelled' }));

  expect(getBoard().departures).toEqual([]);
});

test('a train on a later day names its date', async () => {
  const tomorrow = { scheduledTime: '2027-03-09T05:30:00+08:00', estimatedTime: null };

  const { getBoard } = await launchWithTrains(buildDeparture('05:30', tomorrow));

  expect(getBoard().departures).toMatchObject([{ time: '05:30', status: '3/9 Scheduled' }]);
});

test('bus countdowns become clock times', async () => {
  const { getBoard } = await launchWithEstimate({ etaSec: 310, followingEtaSec: 900 });

  expect(getBoard().departures).toMatchObject([
    { time: '08:05', description: '307 To Fuyuan St', status: 'Estimated' },
    { time: '08:15' },
  ]);
});

test('a bus with only a headway gets no clock time', async () => {
  const { getBoard } = await launchWithEstimate({
    headway: { minHeadwayMin: 10, maxHeadwayMin: 15 },
  });

  expect(getBoard().departures).toMatchObject([{ time: '--:--', status: 'every 10–15 min' }]);
});

test('a background refresh loads new times', async () => {
  const { api, getBoard, refreshInBackground } = await launchWithTrains(buildDeparture('08:10'));
  api.routes[BOARD_PATH] = buildBoard({ departures: [buildDeparture('08:25')] });

  await refreshInBackground();

  expect(getBoard().departures).toMatchObject([{ time: '08:25' }]);
});

test('a failed refresh keeps the earlier times and their update time', async () => {
  const { api, getBoard, refreshInBackground } = await launchWithTrains(buildDeparture('08:10'));
  api.routes[BOARD_PATH] = () => buildErrorResponse(503);
  jest.setSystemTime(new Date(toTime('08:05')));

  await refreshInBackground();

  expect(getBoard()).toMatchObject({
    updatedText: 'Updated 3/8 08:00',
    departures: [{ time: '08:10' }],
  });
});

test('a favourite that no longer exists says so', async () => {
  const { getBoard } = await launchWithFavorite(TAIPEI);

  expect(getBoard().updatedText).toBe('No longer served');
});

test('removing the last favourite empties the widget', async () => {
  const { getContent } = await launchWithTrains();

  await act(async () => useFavorites.setState({ favorites: [] }));
  await advanceTime(100);

  expect(getContent()).toMatchObject({ boards: [], emptyText: expect.stringMatching(/^Star a/) });
});

test('changing the language translates the widget', async () => {
  const { getBoard } = await launchWithTrains();

  await act(async () => useSettings.setState({ language: 'zh-Hant' }));
  await advanceTime(100);

  expect(getBoard().title).toBe('臺北');
});
