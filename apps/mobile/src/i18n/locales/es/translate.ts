import type * as en from '../en';

export const translate: typeof en.translate = {};
