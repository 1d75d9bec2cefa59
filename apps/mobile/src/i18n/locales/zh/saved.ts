import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const saved: ChineseMessages<typeof en.saved> = {};
