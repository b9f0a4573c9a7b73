import type { fares as source } from '../zh-Hant/fares';

export const fares: typeof source = {};
