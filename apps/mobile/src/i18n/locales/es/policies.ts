import type * as en from '../en';

export const policies: typeof en.policies = {};
