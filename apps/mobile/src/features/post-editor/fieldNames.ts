import type { FieldPath } from 'react-hook-form';

import type { PostFormValues } from './postFormValues';

export type FieldName = FieldPath<PostFormValues>;

const FIELD_NAMES_BY_API_NAME = new Map<string, FieldName>([
  ['photos', 'photos'],
  ['title', 'title'],
  ['body', 'body'],
  ['cityId', 'district'],
  ['district', 'district'],
  ['jobType', 'jobType'],
  ['rentalType', 'rentalType'],
  ['itemCategory', 'itemCategory'],
  ['payAmount', 'amount'],
  ['payUnit', 'amount'],
  ['rent', 'amount'],
  ['price', 'amount'],
  ['contact', 'contacts'],
  ['contactPhone', 'contacts.phone'],
  ['contactWhatsapp', 'contacts.whatsapp'],
  ['contactWechat', 'contacts.wechat'],
  ['contactEmail', 'contacts.email'],
]);

/** Finds the form field for a name in a server error, or in an assistant draft's missing fields. */
export function findFieldName(apiName: string): FieldName | undefined {
  return FIELD_NAMES_BY_API_NAME.get(apiName);
}
