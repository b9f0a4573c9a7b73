import type { premium as source } from '../zh-Hant/premium';

export const premium: typeof source = {};
