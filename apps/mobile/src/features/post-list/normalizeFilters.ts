import {
  type Category,
  type City,
  type ListPostsPriceUnit,
  PayUnit,
  RentUnit,
} from '@/api/generated/endpoints.schemas';
import { MAX_QUERY_LENGTH, type PostFilters } from '@/features/posts/postFilters';
import { cleanText } from '@/i18n/text';

const PRICE_UNITS_BY_CATEGORY: Record<'job' | 'rental', ListPostsPriceUnit[]> = {
  job: Object.values(PayUnit),
  rental: Object.values(RentUnit),
};

/**
 * Drops each filter that the server would refuse, or that the screen could not show. A link can
 * hold any combination, and a district stops applying when the user changes city.
 */
export function normalizeFilters(filters: PostFilters, city: City): PostFilters {
  const category = filters.category ?? getImpliedCategory(filters);
  const commonFilters = {
    category,
    q: normalizeQuery(filters.q ?? '') || undefined,
    district: city.districts.find(({ name }) => name === filters.district)?.name,
  };
  if (!category || category === 'help') return commonFilters;

  const { listingType, jobType, employment, includesLodging, rentalType, itemCategory } = filters;
  const filtersByCategory = {
    job: { jobType, employment, includesLodging: includesLodging || undefined },
    rental: { rentalType },
    item: { itemCategory },
  };
  return {
    ...commonFilters,
    listingType,
    ...filtersByCategory[category],
    ...normalizePriceRange(filters, category),
  };
}

function getImpliedCategory(filters: PostFilters): Category | undefined {
  if (filters.jobType) return 'job';
  if (filters.rentalType) return 'rental';
  return filters.itemCategory && 'item';
}

function normalizeQuery(query: string): string {
  return Array.from(cleanText(query)).slice(0, MAX_QUERY_LENGTH).join('');
}

function normalizePriceRange(
  { minPrice, maxPrice, priceUnit = 'month' }: PostFilters,
  category: Exclude<Category, 'help'>
): PostFilters {
  if (minPrice === undefined && maxPrice === undefined) return {};
  if ((minPrice ?? 0) > (maxPrice ?? Infinity)) return {};
  const range = { minPrice: roundToCents(minPrice), maxPrice: roundToCents(maxPrice) };
  if (category === 'item') return range;
  return PRICE_UNITS_BY_CATEGORY[category].includes(priceUnit) ? { ...range, priceUnit } : {};
}

function roundToCents(amount: number | undefined): number | undefined {
  return amount === undefined ? undefined : Number(amount.toFixed(2));
}
