import * as z from 'zod';

import { Employment, ListingType, ListPostsPriceUnit } from '@/api/generated/endpoints.schemas';
import { optionalAmountSchema } from '@/features/posts/amountSchema';
import type { PostFilters } from '@/features/posts/postFilters';
import { i18n } from '@/i18n';

/** In the form, null means "any": react-hook-form reads undefined as "use the default value". */
export const filterFormSchema = z
  .object({
    district: z.string().nullable(),
    listingType: z.enum(ListingType).nullable(),
    employment: z.enum(Employment).nullable(),
    includesLodging: z.boolean(),
    minPrice: optionalAmountSchema,
    maxPrice: optionalAmountSchema,
    priceUnit: z.enum(ListPostsPriceUnit).nullable(),
  })
  .refine(({ minPrice, maxPrice }) => maxPrice === null || (minPrice ?? 0) <= maxPrice, {
    path: ['maxPrice'],
    error: () => i18n.t('postList.filters.maxBelowMin'),
  })
  .transform((form): PostFilters => {
    const hasPriceRange = form.minPrice !== null || form.maxPrice !== null;
    return {
      district: form.district ?? undefined,
      listingType: form.listingType ?? undefined,
      employment: form.employment ?? undefined,
      includesLodging: form.includesLodging || undefined,
      minPrice: form.minPrice ?? undefined,
      maxPrice: form.maxPrice ?? undefined,
      priceUnit: hasPriceRange && form.priceUnit ? form.priceUnit : undefined,
    };
  });

export type FilterFormValues = z.input<typeof filterFormSchema>;

export function toFilterFormValues(filters: PostFilters): FilterFormValues {
  const hasPriceUnit = filters.category === 'job' || filters.category === 'rental';
  return {
    district: filters.district ?? null,
    listingType: filters.listingType ?? null,
    employment: filters.employment ?? null,
    includesLodging: filters.includesLodging ?? false,
    minPrice: String(filters.minPrice ?? ''),
    maxPrice: String(filters.maxPrice ?? ''),
    priceUnit: hasPriceUnit ? (filters.priceUnit ?? 'month') : null,
  };
}
