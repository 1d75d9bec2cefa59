import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const editor: ChineseMessages<typeof en.editor> = {};
