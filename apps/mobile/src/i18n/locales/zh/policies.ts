import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const policies: ChineseMessages<typeof en.policies> = {};
