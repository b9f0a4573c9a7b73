import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { toTime } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { summarizeRecord, type HistoryRecord } from './record';
import {
  computeStatistics,
  countPathsByCell,
  listInPeriod,
  sumDistanceByBucket,
} from './statistics';
import { loadRecords, loadSummaries, saveRecord } from './storage';

const NOW_MS = Date.parse(toTime('08:00'));

function buildRecord(
  overrides: Partial<HistoryRecord> = {},
  actualTime: string | null = '07:32',
): HistoryRecord {
  const station = { colorHex: '#1B4F9C', nameZh: '桃園', nameEn: 'Taoyuan', stationId: 'TRA:1080' };
  return {
    id: 'ride',
    kind: 'ride',
    planId: null,
    title: { nameZh: '臺北 → 桃園', nameEn: 'Taipei → Taoyuan' },
    startedAt: toTime('07:00'),
    endedAt: toTime('07:32'),
    points: [25.04, 25.03, 25.02].map((lat, index) => ({
      lat,
      lon: 121.5,
      t: toTime('07:10'),
      estimated: index === 2,
    })),
    stationTimes: [
      {
        ...station,
        isBoarding: false,
        planned: toTime('07:30'),
        actual: actualTime && toTime(actualTime),
      },
    ],
    plannedPaths: [
      [
        [121.5, 25.04],
        [121.5, 25.02],
      ],
    ],
    distancesM: { tra: 29_000 },
    ...overrides,
  };
}

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

describe('statistics', () => {
  test('punctuality counts measured arrivals only, up to 5 min late', () => {
    const summaries = ['07:35', '07:36', null].map((time) =>
      summarizeRecord(buildRecord({}, time)),
    );

    expect(computeStatistics(summaries).punctualShare).toBe(0.5);
  });

  test('punctuality is unknown without a measured arrival', () => {
    expect(computeStatistics([summarizeRecord(buildRecord({}, null))]).punctualShare).toBeNull();
  });

  test('modes are shares of the distance, largest first', () => {
    const summary = summarizeRecord(buildRecord({ distancesM: { walk: 1000, tra: 3000 } }));

    expect(computeStatistics([summary]).modeShares).toEqual([
      { mode: 'tra', share: 0.75 },
      { mode: 'walk', share: 0.25 },
    ]);
  });

  test('a week starts at midnight on Monday in Taipei', () => {
    const summaries = [toTime('00:00'), toTime('23:59', '2027-03-07')].map((startedAt) =>
      summarizeRecord(buildRecord({ startedAt })),
    );

    expect(listInPeriod(summaries, 'week', NOW_MS)).toEqual([summaries[0]]);
  });

  test('a week has one distance per day', () => {
    const buckets = sumDistanceByBucket([summarizeRecord(buildRecord())], 'week', NOW_MS);

    expect(buckets.map(({ distanceM }) => distanceM)).toEqual([29_000, 0, 0, 0, 0, 0, 0]);
  });

  test('the heatmap counts a trip once in each cell', () => {
    const position = { lat: 25, lon: 121 };

    expect(countPathsByCell([[position, position], [position]], 0.01)).toEqual([
      { ...position, tripCount: 2 },
    ]);
  });
});

describe('storage', () => {
  test('a very long record stays far below the limit of one stored value', async () => {
    const points = Array(30_000).fill(buildRecord().points[0]);

    await saveRecord(buildRecord({ points }));

    expect(JSON.stringify(await loadRecords(['ride'])).length).toBeLessThan(500_000);
  });

  test('an unreadable index does not hide the others', async () => {
    await saveRecord(buildRecord());

    await AsyncStorage.setItem('daohang.history.v1.index.2027-02', '{');

    expect(await loadSummaries()).toHaveLength(1);
  });

  test('2,000 records all load, and opening History reads only the index', async () => {
    const points = Array(100).fill(buildRecord().points[0]);
    const ids = Array.from({ length: 2000 }, (_, index) => `record-${index}`);
    for (const [index, id] of ids.entries()) {
      const startedAt = new Date(NOW_MS - (index + 1) * 8 * 3600_000).toISOString();
      await saveRecord(buildRecord({ id, startedAt, points }));
    }
    expect(await loadRecords(ids)).toHaveLength(2000);
    jest.mocked(AsyncStorage.multiGet).mockClear();

    await renderApp('history');
    await userEvent.press(await screen.findByText('All'));

    expect(await screen.findByText('2000')).toBeOnTheScreen();
    const readKeys = jest.mocked(AsyncStorage.multiGet).mock.calls.flatMap(([keys]) => keys);
    expect(readKeys).toContain('daohang.history.v1.index.2027-03');
    expect(readKeys.filter((key) => key.includes('.record.'))).toEqual([]);
  });
});

describe('screens', () => {
  test('a record compares planned and actual times and paths, offline too', async () => {
    await saveRecord(buildRecord());
    await renderApp('history', { device: { isConnected: false } });

    await press(/^Taipei → Taoyuan/);

    expect(
      await screen.findByLabelText('Taoyuan, Planned 07:30, Actual 07:32, 2 min late'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Estimated')).toBeOnTheScreen();
  });

  test('a deleted record can be restored', async () => {
    await saveRecord(buildRecord());
    await renderApp('history');
    await press(/^Taipei → Taoyuan/);
    await press('Delete this record');
    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();

    await press('Undo');

    expect(await screen.findByText('Taipei → Taoyuan')).toBeOnTheScreen();
  });

  test('deleting all removes every stored value', async () => {
    await saveRecord(buildRecord());
    await renderApp('history');

    await press('Delete all records');
    await press('Delete all');
    await advanceTime(100);

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('history'))).toEqual([]);
  });

  test('a link to an unknown record says so', async () => {
    await renderApp('history/records/unknown');

    expect(await screen.findByText('We couldn’t find this record')).toBeOnTheScreen();
  });

  test('the heatmap says when its period has no paths', async () => {
    await saveRecord(buildRecord({ startedAt: toTime('07:00', '2027-01-04') }));

    await renderApp('history/heatmap?period=week');

    expect(await screen.findByText('No paths in this period')).toBeOnTheScreen();
  });
});
