import type { metro as source } from '../zh-Hant/metro';

export const metro: typeof source = {};
