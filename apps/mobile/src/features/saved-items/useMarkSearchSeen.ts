import { useEffect } from 'react';

import type { PostCard } from '@/api/generated/endpoints.schemas';

import { getSearchKey, markSearchSeen, type Search, useIsSearchSaved } from './savedSearchesStore';

/** While a list shows a saved search, stops counting its `results` as new. */
export function useMarkSearchSeen(search: Search, results: PostCard[] | undefined): void {
  const searchKey = getSearchKey(search);
  const isSaved = useIsSearchSaved(searchKey);
  const newestCreatedAt = results?.[0]?.createdAt;
  useEffect(() => {
    if (isSaved && newestCreatedAt) markSearchSeen(searchKey, newestCreatedAt);
  }, [isSaved, newestCreatedAt, searchKey]);
}
