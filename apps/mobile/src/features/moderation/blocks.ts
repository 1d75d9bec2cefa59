import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { blockUser, listBlockedUsers, unblockUser } from '@/api/generated/endpoints';
import type {
  AnswerPage,
  BlockedUser,
  BlockedUserPage,
  Post,
  PostCard,
  PostCardPage,
} from '@/api/generated/endpoints.schemas';
import { filterPageItems, flattenPages, pageOptions, removePageItem } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { invalidatePostLists } from '@/features/posts/postCache';

export function useBlockedUsersQuery(): UseInfiniteQueryResult<BlockedUser[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.blockedUsers,
    queryFn: ({ pageParam, signal }) => listBlockedUsers({ page: pageParam }, { signal }),
    select: flattenPages<BlockedUser>,
    ...pageOptions,
  });
}

export async function addBlock(userId: string): Promise<void> {
  await blockUser(userId);
  removeCachedContentOf(userId);
  invalidateVisibleContent();
}

export async function removeBlock(userId: string): Promise<void> {
  await unblockUser(userId);
  queryClient.setQueryData<InfiniteData<BlockedUserPage>>(queryKeys.blockedUsers, (list) =>
    removePageItem(list, userId)
  );
  invalidateVisibleContent();
}

/** Hides the user's content at once, since a refetch can be slow or fail. */
function removeCachedContentOf(userId: string): void {
  queryClient.setQueriesData<InfiniteData<PostCardPage>>(
    { queryKey: queryKeys.postLists },
    (list) => filterPageItems(list, (card) => card.ownerId !== userId)
  );
  queryClient.setQueriesData<PostCard[]>({ queryKey: queryKeys.allPostCards }, (cards) =>
    cards?.filter((card) => card.ownerId !== userId)
  );
  queryClient.setQueriesData<InfiniteData<AnswerPage>>(
    { queryKey: queryKeys.allAnswers },
    (thread) => filterPageItems(thread, (answer) => answer.authorId !== userId)
  );
  const cachedPosts = queryClient.getQueriesData<Post>({ queryKey: queryKeys.allPosts });
  for (const [queryKey, post] of cachedPosts) {
    if (post?.ownerId === userId) void queryClient.resetQueries({ queryKey });
  }
}

function invalidateVisibleContent(): void {
  invalidatePostLists();
  void queryClient.invalidateQueries({ queryKey: queryKeys.allAnswers });
  void queryClient.invalidateQueries({ queryKey: queryKeys.allNewPostCounts });
}
