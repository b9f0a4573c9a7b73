import type { shortcuts as source } from '../zh-Hant/shortcuts';

export const shortcuts: typeof source = {};
