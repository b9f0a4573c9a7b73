import type { Page } from '@playwright/test';

const DAY_MS = 86_400_000;
const LAST_START_MS = Date.parse('2027-03-08T07:05:00+08:00');
const COMMUTE = [
  ['臺北', 'Taipei', 25.0478, 121.5171, '1000'],
  ['板橋', 'Banqiao', 25.0141, 121.4637, '1020'],
  ['樹林', 'Shulin', 24.9912, 121.4246, '1040'],
  ['鶯歌', 'Yingge', 24.9545, 121.3551, '1070'],
  ['桃園', 'Taoyuan', 24.9892, 121.3136, '1080'],
] as const;
const MODES = ['tra', 'tra', 'metro', 'tra', 'bus', 'thsr'];
const POINTS_PER_STOP = 12;
const RUN_MS = 8 * 60_000;

function buildRecord(index: number) {
  const startMs =
    LAST_START_MS - Math.floor(index * 0.9 + (index % 3) / 2) * DAY_MS - index * 60_000;
  const stops = COMMUTE.slice(0, COMMUTE.length - (index % 3));
  const toTime = (stopIndex: number, delayMin = 0) =>
    new Date(startMs + stopIndex * RUN_MS + delayMin * 60_000).toISOString();
  const delayMin = [2, 0, 0, 7, 0][index % 5]!;
  const [first, last] = [stops[0]!, stops.at(-1)!];
  const summary = {
    id: `sample-${index}`,
    kind: index % 4 === 0 ? 'trip' : 'ride',
    title: { nameZh: `${first[0]} → ${last[0]}`, nameEn: `${first[1]} → ${last[1]}` },
    startedAt: toTime(0),
    endedAt: toTime(stops.length - 1, delayMin),
    distancesM: { [MODES[index % MODES.length]!]: (stops.length - 1) * 7200 },
    delayMin,
  };
  const points = stops.slice(1).flatMap(([, , lat, lon], stopIndex) =>
    Array.from({ length: POINTS_PER_STOP + 1 }, (_, step) => {
      const [share, [, , startLat, startLon]] = [step / POINTS_PER_STOP, stops[stopIndex]!];
      return {
        lat: startLat + (lat - startLat) * share,
        lon: startLon + (lon - startLon) * share,
        t: toTime(stopIndex + share),
        estimated: stopIndex === 0,
      };
    }),
  );
  const stationTimes = stops.map(([nameZh, nameEn, , , stationId], stopIndex) => ({
    stationId: `TRA:${stationId}`,
    nameZh,
    nameEn,
    colorHex: '#1B4F9C',
    isBoarding: stopIndex === 0,
    planned: toTime(stopIndex),
    actual: stopIndex === 1 ? null : toTime(stopIndex, stopIndex > 2 ? delayMin : 0),
  }));
  const plannedPaths = [stops.map(([, , lat, lon]) => [lon, lat])];
  return { summary, record: { ...summary, planId: null, points, stationTimes, plannedPaths } };
}

/** Stores two months of commutes, for screenshots. */
export async function seedHistory(page: Page) {
  const samples = Array.from({ length: 70 }, (_, index) => buildRecord(index));
  const entries = [
    ['index.2027-03', samples.map(({ summary }) => summary)],
    ...samples.map(({ record }) => [`record.${record.id}`, record]),
  ];
  await page.addInitScript((values) => {
    for (const [key, value] of values)
      localStorage.setItem(`daohang.history.v1.${key}`, JSON.stringify(value));
  }, entries);
}
