import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toTime } from '../../../test/builders';
import { buildErrorResponse, type ApiRoutes } from '../../../test/fakeApi';
import { buildMapTrain, buildTrainPositions } from '../../../test/mapBuilders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import * as svgPaths from './svgPaths';

const TAIPEI_STATION = { lat: 25.0478, lon: 121.5171 };
const AT_TAIPEI = { locationPermission: 'granted', position: TAIPEI_STATION } as const;
const TRAIN_LABEL = 'Local 123, To Hsinchu, Estimated';
const MOVING_TRAIN = buildMapTrain({ ...TAIPEI_STATION, path: [[121.5191, 25.0478]] });

const buildStop = (nameEn: string, lat: number, isCoachStop = false) => ({
  stopId: `BUS:${nameEn}`,
  nameZh: nameEn,
  nameEn,
  lat,
  lon: 121.515,
  isBusStop: !isCoachStop,
  isCoachStop,
});

function renderMap(routes: ApiRoutes = {}, device = {}) {
  return renderApp('map', {
    routes: { '/train-positions': buildTrainPositions(buildMapTrain()), ...routes },
    device: { ...AT_TAIPEI, ...device },
  });
}

async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

const getLinePath = () =>
  screen.getByTestId('map-line-TRA:WL', { includeHiddenElements: true }).props.d;

afterEach(() => jest.restoreAllMocks());

test('pressing a station requests its board', async () => {
  const api = await renderMap();

  await press('Taipei, TRA');

  expect(api.countRequests('/boards/tra/1000')).toBe(1);
});

test('the station list is one press away', async () => {
  await renderMap();

  await press('Stations');

  expect(await screen.findByRole('heading', { name: 'Western Line' })).toBeOnTheScreen();
});

test('panning redraws the lines', async () => {
  await renderMap();
  await screen.findByRole('button', { name: 'Taipei, TRA' });
  const initialPath = getLinePath();

  await act(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      {},
      { translationX: 50, changeX: 50 },
      { translationX: 90, changeX: 40 },
      {},
    ]),
  );
  await advanceTime(100);

  expect(getLinePath()).not.toBe(initialPath);
});

test('holding a station offers directions for it', async () => {
  await renderMap();

  await fireEvent(await screen.findByRole('button', { name: 'Taipei, TRA' }), 'longPress');
  await press('Plan a trip');

  expect(screen.getByRole('heading', { name: 'Taipei' })).toBeOnTheScreen();
});

describe('trains', () => {
  test('a reported train says so', async () => {
    await renderMap({
      '/train-positions': buildTrainPositions(buildMapTrain({ source: 'reported' })),
    });

    expect(
      await screen.findByRole('button', { name: 'Local 123, To Hsinchu, Reported' }),
    ).toBeOnTheScreen();
  });

  test("a train's card shows its segment and delay", async () => {
    await renderMap();

    await press(TRAIN_LABEL);

    expect(screen.getByText('Taipei → Hsinchu · 4 min late')).toBeOnTheScreen();
  });

  test("a train's card opens its detail", async () => {
    const api = await renderMap();
    await press(TRAIN_LABEL);

    await press(/4 min late/);

    expect(api.countRequests('/trains/123')).toBe(1);
  });

  test("the card of a train without a number opens its next station's board", async () => {
    const train = buildMapTrain({ trainNo: null });
    const api = await renderMap({ '/train-positions': buildTrainPositions(train) });
    await press('Local, To Hsinchu, Estimated');

    await press(/4 min late/);

    expect(api.countRequests('/boards/tra/1210')).toBe(1);
  });

  test('a position update does not redraw the lines', async () => {
    const api = await renderMap({ '/train-positions': buildTrainPositions(MOVING_TRAIN) });
    await press('Go to my location');
    const buildPath = jest.spyOn(svgPaths, 'buildPath');
    api.routes['/train-positions'] = buildTrainPositions({ ...MOVING_TRAIN, source: 'reported' });

    await advanceTime(21_000);

    expect(screen.getByRole('button', { name: /Reported$/ })).toBeOnTheScreen();
    expect(buildPath).not.toHaveBeenCalled();
  });

  test('switching the layer off removes them', async () => {
    await renderMap();
    await screen.findByRole('button', { name: TRAIN_LABEL });

    await press('Trains', 'checkbox');

    expect(screen.queryByRole('button', { name: TRAIN_LABEL })).toBeNull();
  });

  test('an empty response says that none is running', async () => {
    await renderMap({ '/train-positions': buildTrainPositions() });

    expect(await screen.findByText('No trains are running right now.')).toBeOnTheScreen();
  });

  test('a failed request is reported', async () => {
    await renderMap({ '/train-positions': () => buildErrorResponse(503) });

    expect(await screen.findByText('Couldn’t load train positions.')).toBeOnTheScreen();
  });

  test('old data shows its time', async () => {
    await renderMap({
      '/train-positions': { ...buildTrainPositions(), updatedAt: toTime('07:50') },
    });

    expect(await screen.findByText('Updated 07:50')).toBeOnTheScreen();
  });
});

describe('layers', () => {
  const stops = [buildStop('Museum', 25.044), buildStop('Terminal', 25.052, true)];

  test('a layer is not requested for the whole island', async () => {
    const api = await renderMap();

    await press('Bus', 'checkbox');

    expect(screen.getByText('Stops appear when you zoom in')).toBeOnTheScreen();
    expect(api.countRequests('/bus/stops')).toBe(0);
  });

  test('the coach layer shows only coach stops', async () => {
    await renderMap({ '/bus/stops': { stops, isTruncated: false } });
    await press('Coach', 'checkbox');

    await press('Show');

    expect(await screen.findByRole('button', { name: 'Terminal, coach stop' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Museum/ })).toBeNull();
  });

  test('pressing a cluster separates its stops', async () => {
    const closeStops = [buildStop('North', 25.0446), buildStop('South', 25.044)];
    await renderMap({ '/bus/stops': { stops: closeStops, isTruncated: false } });
    await press('Bus', 'checkbox');
    await press('Show');

    await press('2 stops, tap to zoom in');

    expect(await screen.findByRole('button', { name: 'North, bus stop' })).toBeOnTheScreen();
  });

  test('the choice is stored', async () => {
    await renderMap();

    await press('Bikes', 'checkbox');

    expect(await AsyncStorage.getItem('daohang.mapLayers')).toContain('"bike":true');
  });
});

describe('location', () => {
  test('the button asks for permission and then shows the rider', async () => {
    await renderMap({}, { locationPermission: 'undetermined' });

    await press('Go to my location');

    expect(await screen.findByRole('img', { name: 'My location' })).toBeOnTheScreen();
  });

  test('a blocked permission offers the settings', async () => {
    await renderMap({}, { locationPermission: 'blocked' });

    await press('Go to my location');

    expect(await screen.findByText('Open settings')).toBeOnTheScreen();
  });

  test('a rider abroad is told so', async () => {
    await renderMap({}, { position: { lat: 35.7, lon: 139.7 } });

    await press('Go to my location');

    expect(await screen.findByText('You’re outside the map’s area.')).toBeOnTheScreen();
  });
});
