import type { City, District } from '@/api/generated/endpoints.schemas';

import { cities } from './cities';
import { getAllCountryNames } from './countries';

const ACCENTS = /[\u0300-\u036f]/g;
// A Chinese character counts as a word, so that a query can start at any of them.
const WORDS = /[a-z\d]+|[\u3400-\u9fff]/g;

export interface CityMatch {
  city: City;
  /** The district that the query names, if it does not name the city itself. */
  district?: District;
}

type Words = string[];

interface SearchEntry {
  city: City;
  names: Words[];
  aliases: Words[];
  countryNames: Words[];
  /** In the order of `city.districts`. */
  districtNames: Words[][];
}

function splitWords(text: string): Words {
  return text.normalize('NFKD').replace(ACCENTS, '').toLowerCase().match(WORDS) ?? [];
}

function buildSearchEntry(city: City): SearchEntry {
  return {
    city,
    names: [city.nameZh, city.nameEn, city.nameEs].map(splitWords),
    aliases: city.aliases.map(splitWords),
    countryNames: getAllCountryNames(city.countryCode).map(splitWords),
    districtNames: city.districts.map((district) =>
      [district.name, district.nameZh, ...district.aliases].map(splitWords)
    ),
  };
}

let searchEntries: SearchEntry[] | undefined;

/** Whether `part` occurs in `words` from the start of a word. Spaces are ignored. */
function containsWords(words: Words, part: Words): boolean {
  const prefix = part.join('');
  return words.some((_, index) => words.slice(index).join('').startsWith(prefix));
}

/** Returns the match with its rank, where lower is better, or undefined for no match. */
function matchEntry(entry: SearchEntry, query: Words): (CityMatch & { rank: number }) | undefined {
  const { city } = entry;
  const cityNames = [...entry.names, ...entry.aliases];
  const containsQuery = (name: Words): boolean => containsWords(name, query);

  if (cityNames.some((name) => name.join('') === query.join(''))) return { city, rank: 0 };
  if (cityNames.some(containsQuery)) return { city, rank: 1 };
  if (entry.countryNames.some(containsQuery)) return { city, rank: 2 };
  const district = city.districts.find((_, index) =>
    entry.districtNames[index]?.some(containsQuery)
  );
  if (district) return { city, district, rank: 3 };
  // The query says more than the name, as in "美国纽约市" or "Boston, MA".
  if (entry.names.some((name) => containsWords(query, name))) return { city, rank: 4 };
  return undefined;
}

/** Finds cities by name, alias, country or district in any language, best match first. */
export function searchCities(query: string): CityMatch[] {
  const words = splitWords(query);
  if (words.length === 0) return [];
  searchEntries ??= cities.map(buildSearchEntry);
  const matches = searchEntries.flatMap((entry) => matchEntry(entry, words) ?? []);
  matches.sort((first, second) => first.rank - second.rank);
  return matches;
}
