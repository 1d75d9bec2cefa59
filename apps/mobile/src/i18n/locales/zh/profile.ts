import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const profile: ChineseMessages<typeof en.profile> = {};
