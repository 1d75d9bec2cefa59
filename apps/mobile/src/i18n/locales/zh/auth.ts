import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const auth: ChineseMessages<typeof en.auth> = {};
