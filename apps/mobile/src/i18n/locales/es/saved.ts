import type * as en from '../en';

export const saved: typeof en.saved = {};
