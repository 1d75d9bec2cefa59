import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const cities: ChineseMessages<typeof en.cities> = {};
