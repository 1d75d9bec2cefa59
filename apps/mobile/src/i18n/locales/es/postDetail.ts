import type * as en from '../en';

export const postDetail: typeof en.postDetail = {};
