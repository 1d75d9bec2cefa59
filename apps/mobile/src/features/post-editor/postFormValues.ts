import * as z from 'zod';

import {
  Condition,
  Employment,
  ItemCategory,
  JobType,
  ListingType,
  PayUnit,
  type Post,
  RentalType,
  RentUnit,
} from '@/api/generated/endpoints.schemas';
import { contactValuesSchema, toContactValues } from '@/features/contacts/contactsSchema';
import { toIsoDate } from '@/i18n/dates';

import { draftPhotoSchema } from './draftPhotos';

/** The shape of what the user has entered, valid or not. One shape serves every category. */
export const postFormValuesSchema = z.object({
  listingType: z.enum(ListingType),
  photos: z.array(draftPhotoSchema),
  title: z.string(),
  body: z.string(),
  /** The pay, rent or price. */
  amount: z.string(),
  district: z.string().nullable(),
  contacts: contactValuesSchema,

  jobType: z.enum(JobType).nullable(),
  employment: z.enum(Employment),
  payUnit: z.enum(PayUnit),
  includesLodging: z.boolean(),

  rentalType: z.enum(RentalType).nullable(),
  rentUnit: z.enum(RentUnit),
  bedrooms: z.number().nullable(),
  availableFrom: z.iso.date(),

  itemCategory: z.enum(ItemCategory).nullable(),
  condition: z.enum(Condition),
});

export type PostFormValues = z.infer<typeof postFormValuesSchema>;

/** What the form starts from: a post, an assistant draft, or only a category. */
export type InitialPost = Partial<Post> & Pick<Post, 'category'>;

export function toPostFormValues(post: InitialPost, countryCode: string): PostFormValues {
  const contacts = {
    phone: post.contactPhone ?? null,
    whatsapp: post.contactWhatsapp ?? null,
    wechat: post.contactWechat ?? null,
    email: post.contactEmail ?? null,
  };
  return {
    listingType: post.listingType ?? 'offer',
    photos: (post.photos ?? []).map(({ key, thumbnailUrl }) => ({
      id: key,
      key,
      publishedUrl: thumbnailUrl,
    })),
    title: post.title ?? '',
    body: post.body ?? '',
    amount: String(post.payAmount ?? post.rent ?? post.price ?? ''),
    district: post.district ?? null,
    contacts: toContactValues(contacts, countryCode),

    jobType: post.jobType ?? null,
    employment: post.employment ?? 'fulltime',
    payUnit: post.payUnit ?? 'hour',
    includesLodging: post.includesLodging ?? false,

    rentalType: post.rentalType ?? null,
    rentUnit: post.rentUnit ?? 'month',
    bedrooms: post.bedrooms ?? null,
    availableFrom: post.availableFrom ?? toIsoDate(new Date()),

    itemCategory: post.itemCategory ?? null,
    condition: post.condition ?? 'used',
  };
}
