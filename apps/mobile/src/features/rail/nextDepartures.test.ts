import { toTime } from '../../../test/builders';
import { createFakeApi } from '../../../test/fakeApi';
import {
  buildBoard,
  buildDeparture,
  buildMetroBoard,
  buildMetroDeparture,
  buildMetroService,
} from '../../../test/railBuilders';
import { createApiClient } from '../../api/client';
import { listNextDepartures, loadNextDepartures } from './nextDepartures';

const listTimes = (...parameters: Parameters<typeof listNextDepartures>) =>
  listNextDepartures(...parameters).map(({ scheduledTime }) => scheduledTime);

test('a cancelled train is left out', () => {
  const departures = [buildDeparture('08:05', { status: 'cancelled' }), buildDeparture('08:10')];

  expect(listTimes(buildBoard({ departures }), { refId: 'TRA:1000' })).toEqual([toTime('08:10')]);
});

test('on a loop, the direction picks between services with one destination', () => {
  const board = buildMetroBoard({
    services: [
      buildMetroService({ isLoop: true }),
      buildMetroService({ id: 'east', isLoop: true, direction: 0 }),
    ],
    departures: [buildMetroDeparture('08:05'), buildMetroDeparture('08:07', { serviceId: 'east' })],
  });

  const times = listTimes(board, {
    refId: 'TRTC:BL12',
    destinationId: 'TRTC:BL01',
    direction: 'clockwise',
  });

  expect(times).toEqual([toTime('08:07')]);
});

test('a time derived from a headway comes with that headway', () => {
  const headway = { minMinutes: 4, maxMinutes: 10 };
  const board = buildMetroBoard({
    services: [buildMetroService({ headway })],
    departures: [buildMetroDeparture('08:05', { isApproximate: true })],
  });

  expect(listNextDepartures(board, { refId: 'TRTC:BL12' })).toMatchObject([{ headway }]);
});

test.each([
  ['TRA:1000', '/boards/tra/1000', buildBoard()],
  ['AFR:360', '/boards/afr/360', buildBoard()],
  ['LRT_DANHAI:V01', '/boards/metro/LRT_DANHAI/V01', buildMetroBoard()],
])('%s loads from %s', async (refId, path, board) => {
  const api = createApiClient({ apiUrl: 'http://127.0.0.1', ...createFakeApi({ [path]: board }) });

  const { departures } = await loadNextDepartures(api, { refId });

  expect(departures).toHaveLength(board.departures.length);
});
