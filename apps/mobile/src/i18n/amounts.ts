import getSymbolFromCurrency from 'currency-symbol-map';

import { getLanguage } from '.';

export const MAX_AMOUNT = 1_000_000;

/** Each has a message under `common.amountErrors`. */
export type AmountError = 'notANumber' | 'negative' | 'range' | 'separators' | 'tooLarge';
export type ParsedAmount =
  | { amount: number; error?: undefined }
  | { amount?: undefined; error: AmountError };

const CURRENCY_NAME =
  /[a-z]{0,2}\$|[€£¥₩₱฿₫]|usd|cad|aud|eur|gbp|[美欧歐澳加纽紐日][元金币幣刀]|英?[镑鎊]|[元块塊刀欧歐蚊]/;
const CURRENCY_MARK = new RegExp(
  `^(?:${CURRENCY_NAME.source}) *| *(?:${CURRENCY_NAME.source})$`,
  'gi'
);
// Digits, or groups of three with one separator throughout, then at most two decimals.
const AMOUNT = /^(\d*|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads an amount as people type it, with either decimal convention, in any UI language. */
export function parseAmount(text: string): ParsedAmount {
  const bare = text.normalize('NFKC').replaceAll('。', '.').trim().replace(CURRENCY_MARK, '');
  if (/^[-−]\D?\d/.test(bare)) return { error: 'negative' };
  if (/\d\s*[-–—~到至]\s*\D?\d/.test(bare)) return { error: 'range' };
  if (!/\d/.test(bare) || /[^\d., '’]/.test(bare)) return { error: 'notANumber' };

  const match = AMOUNT.exec(bare);
  if (!match) return { error: 'separators' };
  const [, integerPart = '', groupSeparator, decimalSeparator, decimals = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) return { error: 'separators' };

  const amount = Number(`${integerPart.replace(/\D/g, '')}.${decimals}`);
  return amount > MAX_AMOUNT ? { error: 'tooLarge' } : { amount };
}

export function getCurrencySymbol(currency: string): string {
  return getSymbolFromCurrency(currency) ?? currency;
}

// Constructing Intl.NumberFormat is slow on Hermes, and every card formats a price.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string = getLanguage()): string {
  const minimumFractionDigits = Number.isInteger(value) ? 0 : 2;
  const cacheKey = `${locale}:${minimumFractionDigits}`;
  const numberFormat =
    numberFormats.get(cacheKey) ?? new Intl.NumberFormat(locale, { minimumFractionDigits });
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat.format(value);
}

/** Formats with the local symbol: a list shows one city, so "$" needs no country prefix. */
export function formatMoney(amount: number, currency: string): string {
  // An ISO 4217 code starts with its region, whose separators apply: es-US 1,200 but es-AR 1.200.
  const number = formatNumber(amount, `${getLanguage()}-${currency.slice(0, 2)}`);
  const symbol = getCurrencySymbol(currency);
  if (currency === 'EUR' && getLanguage() === 'es') return `${number}\u00A0${symbol}`;
  return /[a-z]$/i.test(symbol) ? `${symbol}\u00A0${number}` : `${symbol}${number}`;
}
