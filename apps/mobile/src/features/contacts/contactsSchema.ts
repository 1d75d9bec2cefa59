import * as z from 'zod';

import type { Account } from '@/api/generated/endpoints.schemas';
import { isValidEmailAddress, normalizeEmailAddress } from '@/features/auth/emailAddress';
import { i18n } from '@/i18n';

import { parsePhoneInput, splitPhoneNumber } from './phoneNumbers';

// WeChat finds people by ID, QQ number or phone number, so a leading digit or plus sign is valid.
const WECHAT_ID = /^[\w+][\w-]{4,31}$/;
const FORMATTED_NUMBER = /^[\d\s()+-]+$/;

export const CONTACT_METHODS = ['phone', 'whatsapp', 'wechat', 'email'] as const;

export type ContactMethod = (typeof CONTACT_METHODS)[number];
/** Contacts as the API takes them. */
export type Contacts = Record<ContactMethod, string | null>;

const phoneValueSchema = z.object({
  countryCode: z.string(),
  text: z.string(),
  /** The stored E.164 number until the user edits the field. It is submitted without parsing. */
  untouchedNumber: z.string().optional(),
});

/** The shape of what the user has typed, valid or not. */
export const contactValuesSchema = z.object({
  phone: phoneValueSchema,
  whatsapp: phoneValueSchema,
  wechat: z.string(),
  email: z.string(),
});

export type ContactValues = z.infer<typeof contactValuesSchema>;

/** The part of a form that ContactFields edits. */
export interface ContactFormValues {
  contacts: ContactValues;
}

const phoneSchema = phoneValueSchema.transform((value, context) => {
  if (value.untouchedNumber) return value.untouchedNumber;
  if (value.text.trim() === '') return null;
  const { e164, error } = parsePhoneInput(value);
  if (!error) return e164;
  context.addIssue({ code: 'custom', message: i18n.t(`contacts.phoneErrors.${error}`) });
  return z.NEVER;
});

function normalizeWechatId(text: string): string {
  const id = text.normalize('NFKC').trim();
  return FORMATTED_NUMBER.test(id) ? id.replace(/[^\d+]/g, '') : id;
}

/** Converts the `contacts` field of a form to `Contacts`. An empty field becomes null. */
export const contactsSchema = z.object({
  phone: phoneSchema,
  whatsapp: phoneSchema,
  wechat: z
    .string()
    .transform((text) => normalizeWechatId(text) || null)
    .refine((id) => id === null || WECHAT_ID.test(id), {
      error: () => i18n.t('contacts.wechatInvalid'),
    }),
  email: z
    .string()
    .transform((text) => normalizeEmailAddress(text) || null)
    .refine((address) => address === null || isValidEmailAddress(address), {
      error: () => i18n.t('contacts.emailInvalid'),
    }),
});

function toPhoneValue(e164: string | null, countryCode: string): ContactValues['phone'] {
  if (!e164) return { countryCode, text: '' };
  return { ...splitPhoneNumber(e164, countryCode), untouchedNumber: e164 };
}

/** Builds the form's `contacts` field. Empty phone fields start at the country `countryCode`. */
export function toContactValues(contacts: Contacts, countryCode: string): ContactValues {
  return {
    phone: toPhoneValue(contacts.phone, countryCode),
    whatsapp: toPhoneValue(contacts.whatsapp, countryCode),
    wechat: contacts.wechat ?? '',
    email: contacts.email ?? '',
  };
}

export function getDefaultContacts(account: Account): Contacts {
  return {
    phone: account.defaultPhone,
    whatsapp: account.defaultWhatsapp,
    wechat: account.defaultWechat,
    email: account.defaultEmail,
  };
}

export function hasTypedContact({ phone, whatsapp, wechat, email }: ContactValues): boolean {
  return [phone.text, whatsapp.text, normalizeWechatId(wechat), email].some((text) => text.trim());
}
