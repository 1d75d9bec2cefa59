import type * as en from '../en';

export const voice: typeof en.voice = {};
