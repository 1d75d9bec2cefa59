import * as z from 'zod';

import { Category } from '@/api/generated/endpoints.schemas';
import { createPersistedStore } from '@/storage/persistedStore';

const MAX_RECENT_SEARCH_COUNT = 12;

const recentSearchSchema = z.object({ query: z.string(), category: z.enum(Category).optional() });

const useRecentSearchesStore = createPersistedStore({
  name: 'recentSearches',
  version: 1,
  isPrivate: true,
  schema: z.object({ searches: z.array(recentSearchSchema) }),
  initialState: { searches: [] },
});

/** The recent queries, newest first, without those that were made in another category. */
export function useRecentQueries(category: Category | undefined): string[] {
  const { searches } = useRecentSearchesStore();
  return searches
    .filter((search) => !category || !search.category || search.category === category)
    .map((search) => search.query);
}

export function recordRecentSearch(query: string, category: Category | undefined): void {
  if (query === '') return;
  useRecentSearchesStore.setState(({ searches }) => {
    const others = searches.filter((search) => search.query.toLowerCase() !== query.toLowerCase());
    return { searches: [{ query, category }, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ searches: [] });
}
