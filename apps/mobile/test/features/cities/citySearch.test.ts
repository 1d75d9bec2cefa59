import { cities } from '@/features/cities/cities';
import { searchCities } from '@/features/cities/citySearch';
import { getCountryName } from '@/features/cities/countries';

function searchCityIds(query) {
  return searchCities(query).map(({ city }) => city.id);
}

test.each([
  ['纽约', 'us-new-york'],
  ['紐約', 'us-new-york'],
  ['nueva y', 'us-new-york'],
  ['newyork', 'us-new-york'],
  [' ＮＹＣ ', 'us-new-york'],
  ['美国纽约市', 'us-new-york'],
  ['Boston, MA', 'us-boston'],
  ['L.A.', 'us-los-angeles'],
  ['三藩市', 'us-san-francisco'],
  ['雪梨', 'au-sydney'],
  ['SAO PAULO', 'br-sao-paulo'],
  ['Sevílla', 'es-seville'],
  ['羅蘭崗', 'us-los-angeles'],
  ['brooklyn', 'us-new-york'],
  ['奥克兰', 'nz-auckland'],
  ['澳洲', 'au-sydney'],
])('%s finds %s first', (query, expectedId) => {
  expect(searchCityIds(query)[0]).toBe(expectedId);
});

test('an ambiguous name finds both cities', () => {
  expect(searchCityIds('圣地亚哥')).toEqual(['us-san-diego', 'cl-santiago']);
});

test('a country finds its cities', () => {
  expect(searchCityIds('葡萄牙')).toEqual(['pt-lisbon', 'pt-porto']);
});

test.each(['ondon', 'Atlantis', '.*', '🙂'])('%s finds no city', (query) => {
  expect(searchCityIds(query)).toEqual([]);
});

test('every bundled country has a name', () => {
  expect(cities.filter(({ countryCode }) => getCountryName(countryCode) === countryCode)).toEqual(
    []
  );
});
