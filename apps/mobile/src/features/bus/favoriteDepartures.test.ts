import { buildBusRoute, buildEstimate, buildEstimates } from '../../../test/busBuilders';
import { createFakeApi } from '../../../test/fakeApi';
import { createApiClient } from '../../api/client';
import { loadBusDepartures, selectRouteDepartures } from './favoriteDepartures';

const TARGET = { type: 'route', refId: 'TPE307', nameZh: '307', nameEn: '307', direction: 0 };
const LIVE = buildEstimates([buildEstimate({ stopIndex: 1, etaSec: 240 })]);

function loadRouteDepartures(stopId) {
  const { fetch } = createFakeApi({
    '/bus/routes/TPE307': buildBusRoute(),
    '/bus/routes/TPE307/estimates': LIVE,
  });
  const api = createApiClient({ apiUrl: 'http://127.0.0.1', fetch });
  return loadBusDepartures(api, { ...TARGET, stop: { stopId } });
}

test('a route favourite loads the estimate at its stop', async () => {
  const { arrivals } = await loadRouteDepartures('BUS:TPE1');

  expect(arrivals.map(({ estimate }) => estimate.etaSec)).toEqual([240]);
});

test('a route that no longer calls at the saved stop is not found', async () => {
  await expect(loadRouteDepartures('BUS:TPE99')).rejects.toMatchObject({ code: 'notFound' });
});

test('a route without a saved stop uses the nearest one', () => {
  const position = { lat: 25.047, lon: 121.5175 };

  const { stop } = selectRouteDepartures(TARGET, buildBusRoute(), LIVE, position);

  expect(stop.nameEn).toBe('Taipei Main');
});
