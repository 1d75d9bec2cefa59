import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const translate: ChineseMessages<typeof en.translate> = {};
