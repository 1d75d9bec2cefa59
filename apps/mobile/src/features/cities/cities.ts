import bundledCities from '@/api/generated/cities.json';
import type { City } from '@/api/generated/endpoints.schemas';
import { getLanguage } from '@/i18n';

export const cities: readonly City[] = bundledCities;

const citiesById = new Map(cities.map((city) => [city.id, city]));

export function findCity(cityId: string | null): City | undefined {
  return cityId === null ? undefined : citiesById.get(cityId);
}

export function getCityName(city: City): string {
  return { zh: city.nameZh, en: city.nameEn, es: city.nameEs }[getLanguage()];
}

/** Localizes the district name that a post stores. */
export function getDistrictLabel(cityId: string, districtName: string): string {
  if (getLanguage() !== 'zh') return districtName;
  return (
    findCity(cityId)?.districts.find(({ name }) => name === districtName)?.nameZh ?? districtName
  );
}
