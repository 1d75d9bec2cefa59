import type * as en from '../en';

export const myPosts: typeof en.myPosts = {};
