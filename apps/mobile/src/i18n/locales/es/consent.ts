import type * as en from '../en';

export const consent: typeof en.consent = {};
