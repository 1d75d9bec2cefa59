import type * as en from '../en';

export const contacts: typeof en.contacts = {};
