import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const answers: ChineseMessages<typeof en.answers> = {};
