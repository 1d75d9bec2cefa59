import { UiLanguage } from '@/api/generated/endpoints.schemas';
import { getLanguage, i18n } from '@/i18n';

/** Short forms and Traditional spellings of the countries with the largest communities. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AU: ['澳洲', '澳大利亞'],
  DE: ['德國'],
  FR: ['法國'],
  GB: ['UK', 'England', 'Inglaterra', '英國'],
  IT: ['義大利'],
  KR: ['韓國'],
  MY: ['大马', '馬來西亞'],
  NL: ['Holland', 'Holanda', '荷蘭'],
  NZ: ['纽西兰', '紐西蘭', '新西蘭'],
  TH: ['泰國'],
  US: ['USA', 'EE. UU.', '美國'],
};

/** Localizes an ISO 3166-1 alpha-2 code. Hermes has no Intl.DisplayNames. */
export function getCountryName(countryCode: string, language = getLanguage()): string {
  return i18n.t(`cities.countries.${countryCode}`, { lng: language, defaultValue: countryCode });
}

/** The country's name in every UI language, and its aliases. */
export function getAllCountryNames(countryCode: string): string[] {
  const names = Object.values(UiLanguage).map((language) => getCountryName(countryCode, language));
  return [...names, ...(COUNTRY_ALIASES[countryCode] ?? [])];
}
