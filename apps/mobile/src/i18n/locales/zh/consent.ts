import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const consent: ChineseMessages<typeof en.consent> = {};
