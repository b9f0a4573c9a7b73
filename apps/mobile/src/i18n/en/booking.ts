import type { booking as source } from '../zh-Hant/booking';

export const booking: typeof source = {};
