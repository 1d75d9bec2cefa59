import { toApiError } from '@/api/errors';
import { sendSignInCode, signInWithCode } from '@/api/generated/endpoints';
import type { SignInResult } from '@/api/generated/endpoints.schemas';
import { getLanguage, i18n } from '@/i18n';

import { useLastSignInStore } from './lastSignInStore';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60_000;
export const RESEND_DELAY_MS = 60_000;

export async function sendCode(email: string): Promise<void> {
  await sendSignInCode({ email, language: getLanguage() });
  useLastSignInStore.setState({ email, codeSentAt: Date.now() });
}

export async function verifyCode(email: string, code: string): Promise<SignInResult> {
  const result = await signInWithCode({ email, code });
  useLastSignInStore.setState({ codeSentAt: 0 });
  return result;
}

/** Reads the digits of the code field. A whole pasted code replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}

/** Explains why the server refuses to send a code. Undefined for a failure that Retry may fix. */
export function getSendRefusalMessage(error: unknown): string | undefined {
  const { fields, retryAfterSeconds } = toApiError(error);
  if (fields.email) return i18n.t('auth.email.undeliverable');
  if (retryAfterSeconds) {
    return i18n.t('auth.email.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return undefined;
}
