import { toApiError } from '@/api/errors';

import { i18n } from '.';

/** Turns any failure into a translated message that says what to do next. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${toApiError(error).code}`);
}
