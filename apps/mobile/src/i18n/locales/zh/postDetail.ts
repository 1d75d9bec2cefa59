import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const postDetail: ChineseMessages<typeof en.postDetail> = {};
