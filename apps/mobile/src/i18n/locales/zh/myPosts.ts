import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const myPosts: ChineseMessages<typeof en.myPosts> = {};
