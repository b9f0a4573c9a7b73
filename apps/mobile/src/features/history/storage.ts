/** One key per record, and one summary index per month, so that no stored value grows unbounded. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { useWriteFailures } from '../../storage/persistedStore';
import { toMs, toTaipeiMoment } from '../../time/time';
import { limitPoints, summarizeRecord, type HistoryRecord, type HistorySummary } from './record';

const KEY_PREFIX = 'daohang.history.v1.';
const INDEX_PREFIX = `${KEY_PREFIX}index.`;
const RECORD_PREFIX = `${KEY_PREFIX}record.`;

/** `revision` rises with each write. `lastWrite` settles when all writes so far have. */
export const useHistoryWrites = create(() => ({ revision: 0, lastWrite: Promise.resolve(true) }));

/** Writes run one at a time because each rewrites an index. Resolves to whether it succeeded. */
function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
  const { revision, lastWrite } = useHistoryWrites.getState();
  const result = lastWrite.then(write).then(
    () => true,
    () => {
      useWriteFailures.setState(({ count }) => ({ count: count + 1 }));
      return false;
    },
  );
  useHistoryWrites.setState({ revision: revision + 1, lastWrite: result });
  return result;
}

/** Skips a missing or unreadable value, so that it cannot hide the others. */
async function readValues<Value>(keys: string[]): Promise<Value[]> {
  if (keys.length === 0) return [];
  return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => {
    try {
      return text ? [JSON.parse(text) as Value] : [];
    } catch {
      return [];
    }
  });
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function getIndexKey(startedAt: string): string {
  return INDEX_PREFIX + toTaipeiMoment(startedAt).format('YYYY-MM');
}

/** An unreadable index is rebuilt from its month's records, which hold everything in it. */
async function readIndex(key: string): Promise<HistorySummary[]> {
  const [summaries] = await readValues<HistorySummary[]>([key]);
  if (Array.isArray(summaries)) return summaries;
  if ((await AsyncStorage.getItem(key)) === null) return [];
  const records = await readValues<HistoryRecord>(await listKeys(RECORD_PREFIX));
  return records.filter(({ startedAt }) => getIndexKey(startedAt) === key).map(summarizeRecord);
}

async function replaceSummary(
  { id, startedAt }: Pick<HistorySummary, 'id' | 'startedAt'>,
  replacements: HistorySummary[],
): Promise<void> {
  const key = getIndexKey(startedAt);
  const summaries = await readIndex(key);
  const others = summaries.filter((summary) => summary.id !== id);
  await AsyncStorage.setItem(key, JSON.stringify([...others, ...replacements]));
}

/** Saving an ID again replaces its record. */
export function saveRecord(record: HistoryRecord): Promise<boolean> {
  return enqueueWrite(async () => {
    const points = limitPoints(record.points);
    await AsyncStorage.setItem(RECORD_PREFIX + record.id, JSON.stringify({ ...record, points }));
    await replaceSummary(record, [summarizeRecord(record)]);
  });
}

export function deleteRecord(record: HistoryRecord): Promise<boolean> {
  return enqueueWrite(async () => {
    await AsyncStorage.removeItem(RECORD_PREFIX + record.id);
    await replaceSummary(record, []);
  });
}

export function deleteAllRecords(): Promise<boolean> {
  return enqueueWrite(async () => {
    const keys = await listKeys(KEY_PREFIX);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}

/** Newest first. */
export async function loadSummaries(): Promise<HistorySummary[]> {
  await useHistoryWrites.getState().lastWrite;
  const indexes = await Promise.all((await listKeys(INDEX_PREFIX)).map(readIndex));
  return indexes.flat().sort((first, second) => toMs(second.startedAt) - toMs(first.startedAt));
}

export async function loadRecords(ids: string[]): Promise<HistoryRecord[]> {
  await useHistoryWrites.getState().lastWrite;
  return readValues<HistoryRecord>(ids.map((id) => RECORD_PREFIX + id));
}
