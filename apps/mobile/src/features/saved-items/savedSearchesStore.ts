import { hashKey } from '@tanstack/react-query';
import * as z from 'zod';

import { findCity } from '@/features/cities/cities';
import { postFiltersSchema } from '@/features/posts/postFilters';
import { createPersistedStore } from '@/storage/persistedStore';
import { buildStoredListSchema } from '@/storage/storedListSchema';

/** Each saved search costs one request when the Saved tab opens. */
export const MAX_SAVED_SEARCH_COUNT = 10;

const savedSearchSchema = z.object({
  cityId: z.string().refine(findCity),
  filters: postFiltersSchema,
  /**
   * The createdAt of the newest result that the user has seen, or null if there was none. It is
   * the server's time, so the count of new posts does not depend on the phone's clock.
   */
  newestSeenAt: z.string().nullable(),
});

export type SavedSearch = z.infer<typeof savedSearchSchema>;
export type Search = Pick<SavedSearch, 'cityId' | 'filters'>;

export const useSavedSearchesStore = createPersistedStore({
  name: 'savedSearches',
  version: 1,
  schema: z.object({ searches: buildStoredListSchema(savedSearchSchema) }),
  initialState: { searches: [] },
});

/** Equal for two searches with the same city and filters, in any order. */
export function getSearchKey({ cityId, filters }: Search): string {
  return hashKey([cityId, filters]);
}

export function useIsSearchSaved(searchKey: string): boolean {
  return useSavedSearchesStore(({ searches }) => searches.map(getSearchKey).includes(searchKey));
}

/** Returns false, and saves nothing, at MAX_SAVED_SEARCH_COUNT. */
export function saveSearch(search: Search): boolean {
  const { searches } = useSavedSearchesStore.getState();
  if (searches.length >= MAX_SAVED_SEARCH_COUNT) return false;
  useSavedSearchesStore.setState({ searches: [{ ...search, newestSeenAt: null }, ...searches] });
  return true;
}

export function removeSavedSearch(searchKey: string): void {
  useSavedSearchesStore.setState(({ searches }) => ({
    searches: searches.filter((search) => getSearchKey(search) !== searchKey),
  }));
}

/** Advances the search's newestSeenAt to `createdAt`. It never moves back. */
export function markSearchSeen(searchKey: string, createdAt: string): void {
  useSavedSearchesStore.setState(({ searches }) => ({
    searches: searches.map((search) => {
      const isNewer = new Date(createdAt) >= new Date(search.newestSeenAt ?? 0);
      return getSearchKey(search) === searchKey && isNewer
        ? { ...search, newestSeenAt: createdAt }
        : search;
    }),
  }));
}
