import type { bikes as source } from '../zh-Hant/bikes';

export const bikes: typeof source = {};
