import * as z from 'zod';

import { i18n } from '@/i18n';
import { parseAmount } from '@/i18n/amounts';

/** Converts a typed amount to a number, and an empty field to null. */
export const optionalAmountSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const { amount, error } = parseAmount(text);
  if (!error) return amount;
  context.addIssue({ code: 'custom', message: i18n.t(`common.amountErrors.${error}`) });
  return z.NEVER;
});
