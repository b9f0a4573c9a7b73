import type { tracking as source } from '../zh-Hant/tracking';

export const tracking: typeof source = {
  channels: { alerts: 'Trip alerts', countdown: 'Live countdown' },
};
