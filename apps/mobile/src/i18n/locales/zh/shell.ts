import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const shell: ChineseMessages<typeof en.shell> = {};
