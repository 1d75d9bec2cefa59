import { useWatch } from 'react-hook-form';

import type { Category, ListingType } from '@/api/generated/endpoints.schemas';

import { useEditor } from './editorContext';
import type { PostFormValues } from './postFormValues';

type PostKind = 'help' | `${Exclude<Category, 'help'>}.${ListingType}`;

export function useListingType(): ListingType {
  return useWatch<PostFormValues, 'listingType'>({ name: 'listingType' });
}

/** The key under `editor.kinds` of the texts that differ between offers and requests. */
export function usePostKind(): PostKind {
  const { category } = useEditor();
  const listingType = useListingType();
  return category === 'help' ? category : `${category}.${listingType}`;
}
