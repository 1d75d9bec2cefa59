import { getCalendars } from 'expo-localization';

import type { City } from '@/api/generated/endpoints.schemas';

import { cities } from './cities';
import { type CityMatch, searchCities } from './citySearch';

export interface CityItem extends CityMatch {
  type: 'city';
  isFirstInCountry: boolean;
  isLastInCountry: boolean;
}

export type CityListItem = CityItem | { type: 'country'; countryCode: string };

/** The time zone follows the phone abroad, whereas its region setting often remains China. */
function guessCountryCode(): string | undefined {
  const [{ timeZone }] = getCalendars();
  return cities.find((city) => city.timeZone === timeZone)?.countryCode;
}

function listAllCities(firstCountryCode: string | undefined): CityMatch[] {
  return [
    ...cities.filter((city) => city.countryCode === firstCountryCode),
    ...cities.filter((city) => city.countryCode !== firstCountryCode),
  ].map((city) => ({ city }));
}

/** Lists each country's heading and cities. A blank query lists all, the user's country first. */
export function buildCityListItems(query: string, currentCity: City | undefined): CityListItem[] {
  const matches = query.trim()
    ? searchCities(query)
    : listAllCities(currentCity?.countryCode ?? guessCountryCode());
  const countryCodes = new Set(matches.map(({ city }) => city.countryCode));
  return [...countryCodes].flatMap((countryCode): CityListItem[] => [
    { type: 'country', countryCode },
    ...buildCityItems(matches.filter(({ city }) => city.countryCode === countryCode)),
  ]);
}

function buildCityItems(matches: CityMatch[]): CityItem[] {
  return matches.map(({ city, district }, index) => ({
    type: 'city',
    city,
    district,
    isFirstInCountry: index === 0,
    isLastInCountry: index === matches.length - 1,
  }));
}
