import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const voice: ChineseMessages<typeof en.voice> = {};
