import type { alerts as source } from '../zh-Hant/alerts';

export const alerts: typeof source = {};
