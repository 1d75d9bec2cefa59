import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const moderation: ChineseMessages<typeof en.moderation> = {};
