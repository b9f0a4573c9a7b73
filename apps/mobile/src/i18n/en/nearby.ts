import type { nearby as source } from '../zh-Hant/nearby';

export const nearby: typeof source = {};
