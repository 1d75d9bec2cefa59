import { i18n } from '@/i18n';

/** Localizes an ISO 3166-1 alpha-2 code. Hermes has no Intl.DisplayNames. */
export function getCountryName(countryCode: string): string {
  const names: Record<string, string> = i18n.t('cities.countries', { returnObjects: true });
  return names[countryCode] ?? countryCode;
}
