import type * as en from '../en';

export const answers: typeof en.answers = {};
