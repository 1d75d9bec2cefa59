import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/min';

/** Each has a message under `contacts.phoneErrors`. */
type PhoneError = 'notANumber' | 'tooShort' | 'tooLong' | 'invalid';
type ParsedPhoneNumber =
  | { e164: string; error?: undefined }
  | { e164?: undefined; error: PhoneError };

/** What a phone field shows. `countryCode` (ISO 3166) applies unless `text` names its own. */
export interface PhoneInput {
  countryCode: string;
  text: string;
}

// Includes the invisible direction marks around a number copied from an address book.
const SEPARATORS = /[\s()./\u200B-\u2015\u202A-\u202E\u2066-\u2069-]/g;

/** Reads a phone number as people type or paste it. */
export function parsePhoneInput({ countryCode, text }: PhoneInput): ParsedPhoneNumber {
  const digits = text.normalize('NFKC').replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(digits)) return { error: 'notANumber' };

  const country = isSupportedCountry(countryCode) ? countryCode : undefined;
  // People write 00 for + everywhere, also where the international prefix is 011 or 0011.
  const internationalDigits = digits.replace(/^00/, '+');
  const phoneNumber = [digits, internationalDigits]
    .map((candidate) => parsePhoneNumberFromString(candidate, country))
    .find((candidate) => candidate?.isValid());
  if (phoneNumber) return { e164: phoneNumber.number };

  const lengthError = validatePhoneNumberLength(internationalDigits, country);
  if (lengthError === 'TOO_SHORT') return { error: 'tooShort' };
  return { error: lengthError === 'TOO_LONG' ? 'tooLong' : 'invalid' };
}

/** Groups the digits for display, as in +1 212 555 0142. It never changes a digit. */
export function formatPhoneNumber(e164: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  return phoneNumber?.number === e164 ? phoneNumber.formatInternational() : e164;
}

/** Moves the calling code out of the text, if the number belongs to a known country. */
export function splitPhoneNumber(e164: string, defaultCountryCode: string): PhoneInput {
  const countryCode = parsePhoneNumberFromString(e164)?.country;
  const text = formatPhoneNumber(e164);
  return countryCode
    ? { countryCode, text: text.replace(`${getCallingCode(countryCode)} `, '') }
    : { countryCode: defaultCountryCode, text };
}

/** Returns the calling code with its plus sign, such as +34. */
export function getCallingCode(countryCode: string): string {
  return `+${isSupportedCountry(countryCode) ? getCountryCallingCode(countryCode) : ''}`;
}
