import * as z from 'zod';

import {
  type AssistantDraft,
  Category,
  Condition,
  Employment,
  ItemCategory,
  JobType,
  ListingType,
  MissingFields,
  PayUnit,
  RentalType,
  RentUnit,
  Role,
} from '@/api/generated/endpoints.schemas';
import { postFiltersSchema } from '@/features/posts/postFilters';

const draftSchema: z.ZodType<AssistantDraft> = z.object({
  category: z.enum(Category),
  listingType: z.enum(ListingType).optional(),
  title: z.string(),
  body: z.string().optional(),
  cityId: z.string(),
  district: z.string().nullish(),
  contactPhone: z.string().nullish(),
  contactWhatsapp: z.string().nullish(),
  contactWechat: z.string().nullish(),
  contactEmail: z.string().nullish(),
  jobType: z.enum(JobType).nullish(),
  employment: z.enum(Employment).nullish(),
  payAmount: z.number().nullish(),
  payUnit: z.enum(PayUnit).nullish(),
  includesLodging: z.boolean().nullish(),
  rentalType: z.enum(RentalType).nullish(),
  rent: z.number().nullish(),
  rentUnit: z.enum(RentUnit).nullish(),
  bedrooms: z.number().nullish(),
  availableFrom: z.string().nullish(),
  itemCategory: z.enum(ItemCategory).nullish(),
  price: z.number().nullish(),
  condition: z.enum(Condition).nullish(),
});

const attachmentSchema = z.discriminatedUnion('intent', [
  z.object({
    intent: z.literal('search'),
    filters: postFiltersSchema.extend({ cityId: z.string() }),
    postIds: z.array(z.string()),
  }),
  z.object({
    intent: z.literal('draftPost'),
    draft: draftSchema,
    missingFields: z.array(z.enum(MissingFields)),
    /** Set once a later message revises this draft. */
    isSuperseded: z.boolean().optional(),
  }),
  z.object({ intent: z.literal('listMine'), postIds: z.array(z.string()) }),
  z.object({ intent: z.literal('closePost'), postId: z.string() }),
]);

export const messageSchema = z.object({
  /** Also the id of an attached draft. */
  id: z.string(),
  role: z.enum(Role),
  text: z.string(),
  attachment: attachmentSchema.optional(),
  createdAt: z.string(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type Message = z.infer<typeof messageSchema>;
