import { toApiError } from '@/api/errors';
import { i18n } from '@/i18n';

import { type FieldName, findFieldName } from './fieldNames';

function getFieldErrorMessage(codes: string[]): string {
  if (codes.includes('unknown_photo')) return i18n.t('editor.errors.unknownPhoto');
  if (codes.includes('unknown_city')) return i18n.t('editor.errors.unknownCity');
  if (codes.includes('unknown_district')) return i18n.t('editor.errors.unknownDistrict');
  return i18n.t('editor.errors.refused');
}

/** Translates the field errors of a refused write, for the fields that can show one. */
export function getServerFieldErrors(error: unknown): { name: FieldName; message: string }[] {
  return Object.entries(toApiError(error).fields).flatMap(([apiName, codes]) => {
    const name = findFieldName(apiName);
    return name ? [{ name, message: getFieldErrorMessage(codes) }] : [];
  });
}
