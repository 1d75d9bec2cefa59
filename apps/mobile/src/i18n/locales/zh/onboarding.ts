import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const onboarding: ChineseMessages<typeof en.onboarding> = {};
