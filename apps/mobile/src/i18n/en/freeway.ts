import type { freeway as source } from '../zh-Hant/freeway';

export const freeway: typeof source = {};
