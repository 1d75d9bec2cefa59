import type { TFunction } from 'i18next';

import type { City, PostCard } from '@/api/generated/endpoints.schemas';
import { findCity, getCityName, getDistrictLabel } from '@/features/cities/cities';
import { formatMoney } from '@/i18n/amounts';

import type { PostFilters } from './postFilters';

/** Names a city with its district, for what may belong to another city than the user's. */
export function formatRegion(
  cityId: string,
  district: string | null | undefined,
  t: TFunction
): string {
  // A post can be in a city that only a later release bundles.
  const city = findCity(cityId);
  const cityName = city ? getCityName(city) : cityId;
  if (!district) return cityName;
  return t('postDetail.location', { city: cityName, district: getDistrictLabel(cityId, district) });
}

type Subtypes = Partial<Pick<PostCard, 'jobType' | 'rentalType' | 'itemCategory'>>;

/** Names the job, rental or item type of a post or of a search, if it has one. */
export function formatSubtype(
  { jobType, rentalType, itemCategory }: Subtypes,
  t: TFunction
): string | undefined {
  if (jobType) return t(`posts.jobType.${jobType}`);
  if (rentalType) return t(`posts.rentalType.${rentalType}`);
  return itemCategory ? t(`posts.itemCategory.${itemCategory}`) : undefined;
}

/** Returns undefined if `filters` has no price range. */
export function formatPriceRange(
  { minPrice, maxPrice, priceUnit }: PostFilters,
  currency: string,
  t: TFunction
): string | undefined {
  const unit = priceUnit ? t(`posts.unitSuffix.${priceUnit}`) : '';
  const min = minPrice === undefined ? undefined : formatMoney(minPrice, currency);
  const max = maxPrice === undefined ? undefined : formatMoney(maxPrice, currency);
  if (min && max) return t('saved.priceRange.between', { min, max: max + unit });
  if (max) return t('saved.priceRange.upTo', { max: max + unit });
  return min && t('saved.priceRange.from', { min: min + unit });
}

/** Names a search by its most specific term, and lists every other filter in the description. */
export function describeSearch(
  filters: PostFilters,
  city: City,
  t: TFunction
): { title: string; description: string } {
  const { category, listingType, employment } = filters;
  const [title = t('saved.searches.allCategories'), ...broaderTerms] = [
    filters.q,
    formatSubtype(filters, t),
    category && t(`posts.category.${category}`),
  ].filter(Boolean);
  const details = [
    formatRegion(city.id, filters.district, t),
    ...broaderTerms,
    listingType && category && category !== 'help' && t(`posts.${listingType}.${category}`),
    employment && t(`posts.employment.${employment}`),
    filters.includesLodging && t('posts.includesLodging'),
  ];
  const lines = [details.filter(Boolean).join(' · '), formatPriceRange(filters, city.currency, t)];
  return { title, description: lines.filter(Boolean).join('\n') };
}
