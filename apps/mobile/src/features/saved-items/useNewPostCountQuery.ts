import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPosts } from '@/api/generated/endpoints';
import { queryKeys } from '@/api/queryKeys';

import type { SavedSearch } from './savedSearchesStore';

interface NewPostCount {
  count: number;
  /** The API has no total, so the count stops at one page. */
  hasMore: boolean;
}

export function useNewPostCountQuery(search: SavedSearch): UseQueryResult<NewPostCount> {
  const { cityId, filters, newestSeenAt } = search;
  const params = { ...filters, cityId, createdAfter: newestSeenAt ?? undefined };
  return useQuery({
    queryKey: queryKeys.newPostCount(params),
    queryFn: async ({ signal }) => {
      const { results, nextPage } = await listPosts(params, { signal });
      return { count: results.length, hasMore: nextPage !== null };
    },
  });
}
