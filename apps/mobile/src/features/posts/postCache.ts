import type { InfiniteData } from '@tanstack/react-query';

import type { Post, PostCard, PostCardPage } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';

/** Refetches the lists and the user's post counts after a write. */
export function invalidatePostLists(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.postLists });
  void queryClient.invalidateQueries({ queryKey: queryKeys.allPostCards });
  void queryClient.invalidateQueries({ queryKey: queryKeys.account });
}

/** Stores the post that a write returned, so that its detail and every list show the change. */
export function cacheWrittenPost(post: Post): void {
  queryClient.setQueryData(queryKeys.post(post.id), post);
  invalidatePostLists();
}

export function findCachedCard(postId: string): PostCard | undefined {
  return queryClient
    .getQueriesData<InfiniteData<PostCardPage>>({ queryKey: queryKeys.postLists })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.results)
    .find((card) => card.id === postId);
}
