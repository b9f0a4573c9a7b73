import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDriveRecord } from './record';
import { loadSummaries, saveRecord } from './storage';

function saveDrive(id, startedAt) {
  const title = { nameZh: id, nameEn: id };
  return saveRecord(buildDriveRecord({ id, title, startedAt, endedAt: startedAt, points: [] }));
}

const loadIds = async () => (await loadSummaries()).map(({ id }) => id);

beforeEach(async () => {
  await AsyncStorage.clear();
  await saveDrive('february', '2027-02-08T08:00:00+08:00');
  await saveDrive('march', '2027-03-08T08:00:00+08:00');
  await AsyncStorage.setItem('daohang.history.v1.index.2027-03', '[{"id":');
});

test('the records of an unreadable index are still listed', async () => {
  expect(await loadIds()).toEqual(['march', 'february']);
});

test('saving into an unreadable index keeps its other records', async () => {
  await saveDrive('later', '2027-03-09T08:00:00+08:00');

  expect(await loadIds()).toEqual(['later', 'march', 'february']);
});
