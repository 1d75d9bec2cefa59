import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { City } from '@/api/generated/endpoints.schemas';

import { findDraft } from './draftStore';
import { PhotoQueue } from './photos/PhotoQueue';
import { buildPostFormSchema, type PostFields } from './postFormSchema';
import { type InitialPost, type PostFormValues, toPostFormValues } from './postFormValues';

export interface PostForm {
  form: UseFormReturn<PostFormValues, unknown, PostFields>;
  photoQueue: PhotoQueue;
  /** The same for every attempt to publish this draft, also after a restart. */
  idempotencyKey: string;
}

/** Opens the form on its stored draft, or else on `initialPost`, and uploads its photos. */
export function usePostForm(draftKey: string, initialPost: InitialPost, city: City): PostForm {
  const { category } = initialPost;
  const [{ values: defaultValues, idempotencyKey }] = useState(
    () =>
      findDraft(draftKey) ?? {
        values: toPostFormValues(initialPost, city.countryCode),
        idempotencyKey: randomUUID(),
      }
  );
  const form = useForm({
    defaultValues,
    resolver: useMemo(() => zodResolver(buildPostFormSchema(category, city)), [category, city]),
    // The editor scrolls to the first error, which may be a choice that cannot take focus.
    shouldFocusError: false,
  });

  const [photoQueue] = useState(
    () =>
      new PhotoQueue({
        get: () => form.getValues('photos'),
        set: (photos) => {
          form.setValue('photos', photos, { shouldDirty: true, shouldValidate: true });
        },
      })
  );
  useEffect(() => photoQueue.start(), [photoQueue]);

  return { form, photoQueue, idempotencyKey };
}
