import type { bus as source } from '../zh-Hant/bus';

export const bus: typeof source = {};
