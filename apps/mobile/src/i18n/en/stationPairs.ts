import type { stationPairs as source } from '../zh-Hant/stationPairs';

export const stationPairs: typeof source = {};
