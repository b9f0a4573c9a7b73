import type { widgets as source } from '../zh-Hant/widgets';

export const widgets: typeof source = {};
