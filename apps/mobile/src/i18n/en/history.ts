import type { history as source } from '../zh-Hant/history';

export const history: typeof source = {};
