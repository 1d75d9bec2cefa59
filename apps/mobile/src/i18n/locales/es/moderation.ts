import type * as en from '../en';

export const moderation: typeof en.moderation = {};
