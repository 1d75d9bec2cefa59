import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const contacts: ChineseMessages<typeof en.contacts> = {};
