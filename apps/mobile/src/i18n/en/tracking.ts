import type { tracking as source } from '../zh-Hant/tracking';

export const tracking: typeof source = {};
