import { mockMapCommands } from '../../test/libraryMocks/map';

import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useDevState } from '../../dev/fakes/devState';
import { buildMapTrain, buildTrainPositions } from '../../test/mapBuilders';
import { advanceTime, renderApp } from '../../test/renderApp';
import { LIGHT_COLORS } from '../theme/tokens';
import { GoogleMapView } from './GoogleMapView';
import { createNativeMapServices } from './mapServices';

const TRAIN = buildMapTrain({ lat: 25.04, lon: 121.5, path: [[121.51, 25.04]] });
const TAIPEI_REGION = {
  latitude: 25.045,
  longitude: 121.51,
  latitudeDelta: 0.1,
  longitudeDelta: 0.05,
};

async function renderGoogleMap() {
  const api = await renderApp('map', {
    routes: { '/train-positions': buildTrainPositions(TRAIN) },
    services: { TileMapView: GoogleMapView },
  });
  await screen.findByTestId('google-polyline');
  await fireEvent(getMap(), 'mapReady');
  jest.clearAllMocks();
  return api;
}

const getMap = () => screen.getByTestId('google-map');
const moveToTaipei = () => fireEvent(getMap(), 'regionChangeComplete', TAIPEI_REGION);

test.each([
  [true, GoogleMapView],
  [false, null],
])('with hasGoogleMapsKey=%s for this platform, the tile view is %p', (hasKey, expected) => {
  const hasGoogleMapsKey = { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey };
  Object.assign(Constants.expoConfig!.extra!, { hasGoogleMapsKey });

  expect(createNativeMapServices().TileMapView).toBe(expected);
});

test("the map is Google's, in the theme's colours", async () => {
  await renderGoogleMap();

  expect(getMap()).toHaveProp('provider', 'google');
  expect(JSON.stringify(getMap().props.customMapStyle)).toContain(LIGHT_COLORS.mapWater);
});

test('a line is a polyline of latitudes and longitudes', async () => {
  await renderGoogleMap();

  expect(screen.getByTestId('google-polyline').props.coordinates[0]).toEqual({
    latitude: 25.0478,
    longitude: 121.5171,
  });
});

test('no marker tracks view changes', async () => {
  await renderGoogleMap();

  const values = screen.getAllByTestId('google-marker').map(({ props }) => props.tracksViewChanges);

  expect(new Set(values)).toEqual(new Set([false]));
});

test("pressing a station's marker requests its board", async () => {
  const api = await renderGoogleMap();

  await fireEvent.press(screen.getByLabelText('Taipei, TRA'));
  await advanceTime(100);

  expect(api.countRequests('/boards/tra/1000')).toBe(1);
});

test('markers outside the reported region are unmounted', async () => {
  await renderGoogleMap();

  await moveToTaipei();

  expect(screen.queryByLabelText('Hsinchu, TRA')).toBeNull();
});

test("the rider's own gesture is not animated again", async () => {
  await renderGoogleMap();

  await moveToTaipei();

  expect(mockMapCommands.animateCamera).not.toHaveBeenCalled();
});

test('the zoom button animates the camera by one level', async () => {
  await renderGoogleMap();
  const { zoom } = getMap().props.initialCamera;

  await fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(mockMapCommands.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({ zoom: zoom + 1 }),
  );
});

test('an estimated train is animated along its path', async () => {
  await renderGoogleMap();
  await moveToTaipei();

  await advanceTime(11_000);

  expect(mockMapCommands.animateMarkerToCoordinate).toHaveBeenLastCalledWith(
    { latitude: 25.04, longitude: 121.51 },
    1000,
  );
});

test('a position update does not re-render the polylines', async () => {
  await renderGoogleMap();
  await moveToTaipei();
  const { coordinates } = screen.getByTestId('google-polyline').props;

  await advanceTime(21_000);

  expect(screen.getByTestId('google-polyline').props.coordinates).toBe(coordinates);
});

test('a long press drops a pin at its coordinate', async () => {
  await renderGoogleMap();

  await fireEvent(getMap(), 'longPress', {
    nativeEvent: { coordinate: { latitude: 23.5, longitude: 121 } },
  });

  expect(screen.getByText('23.50000, 121.00000')).toBeOnTheScreen();
});

test('going offline replaces the tiles with the SVG map', async () => {
  await renderGoogleMap();

  await act(() => useDevState.setState({ isConnected: false }));

  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(screen.getByTestId('map-line-TRA:WL', { includeHiddenElements: true })).toBeOnTheScreen();
});
