import * as z from 'zod';

import type { Category, City, PostCreateRequest } from '@/api/generated/endpoints.schemas';
import { contactsSchema } from '@/features/contacts/contactsSchema';
import { optionalAmountSchema } from '@/features/posts/amountSchema';
import { i18n } from '@/i18n';
import { cleanText, countCharacters } from '@/i18n/text';

import { type PostFormValues, postFormValuesSchema } from './postFormValues';

export const TEXT_LENGTHS = { title: { min: 4, max: 60 }, body: { min: 0, max: 2000 } };

export type TextFieldName = keyof typeof TEXT_LENGTHS;
/** A valid post, without the photo keys that its uploads supply. */
export type PostFields = Omit<PostCreateRequest, 'photos'>;

function buildTextSchema(name: TextFieldName): z.ZodType<string, string> {
  const { min, max } = TEXT_LENGTHS[name];
  return z
    .string()
    .transform(cleanText)
    .refine((text) => countCharacters(text) >= min, {
      error: () => i18n.t('editor.errors.tooShort', { min }),
    })
    .refine((text) => countCharacters(text) <= max, {
      error: () => i18n.t('editor.errors.tooLong', { max }),
    });
}

/** Validates every field in one pass, and keeps only the fields that `category` has. */
export function buildPostFormSchema(
  category: Category,
  city: City
): z.ZodType<PostFields, PostFormValues> {
  const { jobType, rentalType, itemCategory } = postFormValuesSchema.shape;
  const choiceRequired = { error: () => i18n.t('editor.errors.choiceRequired') };
  const isAmountRequired = category === 'rental' || category === 'item';

  return postFormValuesSchema
    .extend({
      title: buildTextSchema('title'),
      body: buildTextSchema('body'),
      amount: optionalAmountSchema.refine((amount) => amount !== null || !isAmountRequired, {
        error: () => i18n.t('editor.errors.amountRequired'),
      }),
      jobType: jobType.refine((type) => type || category !== 'job', choiceRequired),
      rentalType: rentalType.refine((type) => type || category !== 'rental', choiceRequired),
      itemCategory: itemCategory.refine((type) => type || category !== 'item', choiceRequired),
      contacts: contactsSchema.refine((contacts) => Object.values(contacts).some(Boolean)),
    })
    .transform((form) => {
      const detailsByCategory = {
        job: {
          jobType: form.jobType,
          employment: form.employment,
          payAmount: form.amount,
          payUnit: form.amount === null ? null : form.payUnit,
          includesLodging: form.includesLodging,
        },
        rental: {
          rentalType: form.rentalType,
          rent: form.amount,
          rentUnit: form.rentUnit,
          bedrooms: form.bedrooms,
          availableFrom: form.availableFrom,
        },
        item: { itemCategory: form.itemCategory, price: form.amount, condition: form.condition },
        help: {},
      };
      return {
        category,
        listingType: form.listingType,
        title: form.title,
        body: form.body,
        cityId: city.id,
        // A draft may hold a district of the city in which the user started it.
        district: city.districts.some(({ name }) => name === form.district) ? form.district : null,
        contactPhone: form.contacts.phone,
        contactWhatsapp: form.contacts.whatsapp,
        contactWechat: form.contacts.wechat,
        contactEmail: form.contacts.email,
        ...detailsByCategory[category],
      };
    });
}
