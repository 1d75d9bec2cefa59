import { router } from 'expo-router';
import * as z from 'zod';

import {
  Category,
  Employment,
  ItemCategory,
  JobType,
  ListingType,
  ListPostsPriceUnit,
  RentalType,
} from '@/api/generated/endpoints.schemas';
import { MAX_AMOUNT } from '@/i18n/amounts';

export const MAX_QUERY_LENGTH = 100;

// Filters arrive in route parameters, so an invalid one is dropped instead of failing the screen.
function dropIfInvalid<Schema extends z.ZodType>(
  schema: Schema
): z.ZodOptional<z.ZodCatch<z.ZodOptional<Schema>>> {
  return schema.optional().catch(undefined).optional();
}

const priceSchema = dropIfInvalid(z.coerce.number().min(0).max(MAX_AMOUNT));

export const postFiltersSchema = z.object({
  category: dropIfInvalid(z.enum(Category)),
  q: dropIfInvalid(z.string()),
  district: dropIfInvalid(z.string()),
  listingType: dropIfInvalid(z.enum(ListingType)),
  jobType: dropIfInvalid(z.enum(JobType)),
  employment: dropIfInvalid(z.enum(Employment)),
  includesLodging: dropIfInvalid(z.union([z.boolean(), z.stringbool()])),
  rentalType: dropIfInvalid(z.enum(RentalType)),
  itemCategory: dropIfInvalid(z.enum(ItemCategory)),
  minPrice: priceSchema,
  maxPrice: priceSchema,
  priceUnit: dropIfInvalid(z.enum(ListPostsPriceUnit)),
});

/** A list's filters. The list adds the user's city. */
export type PostFilters = z.infer<typeof postFiltersSchema>;

export function openPostList(filters: PostFilters): void {
  const entries = Object.entries(filters).filter(([, value]) => value !== undefined);
  const params = Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
  router.push({ pathname: '/browse', params });
}
