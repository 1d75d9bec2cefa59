import type * as en from '../en';

export const assistant: typeof en.assistant = {};
