import * as z from 'zod';

const emailAddressSchema = z.email().max(254);

/** Also converts the full-width ＠ and 。 of a Chinese keyboard. */
export function normalizeEmailAddress(text: string): string {
  return text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase();
}

export function isValidEmailAddress(address: string): boolean {
  return emailAddressSchema.safeParse(address).success;
}
