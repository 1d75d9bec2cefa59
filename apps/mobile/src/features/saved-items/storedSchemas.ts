import * as z from 'zod';

import {
  Category,
  Condition,
  Employment,
  ItemCategory,
  JobType,
  ListingType,
  PayUnit,
  type PostCard,
  PostStatus,
  RentalType,
  RentUnit,
} from '@/api/generated/endpoints.schemas';

/** Parsing a whole post with it strips the body and the contacts. */
export const postCardSchema: z.ZodType<PostCard> = z.object({
  id: z.string(),
  ownerId: z.string(),
  category: z.enum(Category),
  listingType: z.enum(ListingType),
  title: z.string(),
  cityId: z.string(),
  district: z.string().nullable(),
  currency: z.string(),
  thumbnailUrl: z.string().nullable(),
  status: z.enum(PostStatus),
  createdAt: z.string(),
  expiresAt: z.string(),
  answerCount: z.number(),
  jobType: z.enum(JobType).nullable(),
  employment: z.enum(Employment).nullable(),
  payAmount: z.number().nullable(),
  payUnit: z.enum(PayUnit).nullable(),
  includesLodging: z.boolean().nullable(),
  rentalType: z.enum(RentalType).nullable(),
  rent: z.number().nullable(),
  rentUnit: z.enum(RentUnit).nullable(),
  bedrooms: z.number().nullable(),
  availableFrom: z.string().nullable(),
  itemCategory: z.enum(ItemCategory).nullable(),
  price: z.number().nullable(),
  condition: z.enum(Condition).nullable(),
});

/** A stored list that drops a damaged entry and keeps the others. */
export function buildStoredListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}
