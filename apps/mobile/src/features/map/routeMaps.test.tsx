import { fireEvent, screen } from '@testing-library/react-native';

import { buildBusRoute, buildEstimates, buildVehicle } from '../../../test/busBuilders';
import { buildTrain } from '../../../test/railBuilders';
import { renderApp } from '../../../test/renderApp';

const getLine = (id: string) =>
  screen.getByTestId(`map-line-${id}`, { includeHiddenElements: true });

describe('train map', () => {
  const renderTrainMap = (train = buildTrain()) =>
    renderApp('trains/TRA/123/map?serviceDate=2027-03-08', { routes: { '/trains/123': train } });

  test("the train is at its detail's position", async () => {
    await renderTrainMap();

    expect(
      await screen.findByRole('img', { name: 'Local 123, To Hsinchu, Estimated' }),
    ).toBeOnTheScreen();
  });

  test('without the track, the stops are joined by a dashed line', async () => {
    await renderTrainMap();
    await screen.findByText('Songshan → Taipei');

    expect(getLine('track')).toHaveProp('strokeDasharray', [2, 8]);
  });

  test('a train that has not started says so', async () => {
    await renderTrainMap(buildTrain({ phase: 'notStarted', position: null }));

    expect(await screen.findByText('This train hasn’t left yet.')).toBeOnTheScreen();
  });
});

describe('bus route map', () => {
  const renderRouteMap = (query = '') =>
    renderApp(`bus/routes/TPE307/map${query}`, {
      routes: {
        '/bus/routes/TPE307': buildBusRoute(),
        '/bus/routes/TPE307/estimates': buildEstimates([], [buildVehicle({ direction: 0 })]),
      },
    });

  test('a vehicle is named with its plate and stop', async () => {
    await renderRouteMap();

    expect(
      await screen.findByRole('img', { name: 'Bus EAL-0562, near Wanhua Station' }),
    ).toBeOnTheScreen();
  });

  test("the other direction does not show this one's vehicles", async () => {
    await renderRouteMap();

    await fireEvent.press(await screen.findByRole('tab', { name: 'To Banqiao' }));

    expect(await screen.findByText('No bus is reporting a position this way')).toBeOnTheScreen();
  });

  test('an invalid direction in a link selects the first', async () => {
    await renderRouteMap('?direction=north');

    expect(await screen.findByText('Buses running this way: 1')).toBeOnTheScreen();
  });
});
