import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const assistant: ChineseMessages<typeof en.assistant> = {};
