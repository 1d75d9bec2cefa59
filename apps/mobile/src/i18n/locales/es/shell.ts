import type * as en from '../en';

export const shell: typeof en.shell = {};
