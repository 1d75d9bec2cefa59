import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { hasErrorCode, ignoreNotFound } from '@/api/errors';
import { deletePost, listOwnPosts } from '@/api/generated/endpoints';
import type {
  ListOwnPostsStatus,
  Post,
  PostCardPage,
  PostLifecycle,
} from '@/api/generated/endpoints.schemas';
import { flattenPages, pageOptions, removePageItem } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { showErrorToast, showToast } from '@/components/toast';
import { cacheWrittenPost, invalidatePostLists } from '@/features/posts/postCache';

export function useOwnPostListQuery(
  status: ListOwnPostsStatus
): UseInfiniteQueryResult<PostLifecycle[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.ownPostList(status),
    queryFn: ({ pageParam, signal }) => listOwnPosts({ status, page: pageParam }, { signal }),
    select: flattenPages<PostLifecycle>,
    ...pageOptions,
  });
}

/** Refetches both lists, their counts and the unread badges. */
export function invalidateOwnPosts(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.ownPostList('active') });
  void queryClient.invalidateQueries({ queryKey: queryKeys.ownPostList('closed') });
  void queryClient.invalidateQueries({ queryKey: queryKeys.account });
}

/** Closes or renews the post whose id is passed to `mutate`. */
export function usePostStatusMutation(
  changeStatus: (postId: string) => Promise<Post>,
  successMessage: string
): UseMutationResult<Post, Error, string> {
  return useMutation({
    mutationFn: (postId) => changeStatus(postId),
    onSuccess: (post) => {
      const otherStatus = post.status === 'active' ? 'closed' : 'active';
      removeCachedCard(queryKeys.ownPostList(otherStatus), post.id);
      cacheWrittenPost(post);
      showToast(successMessage);
    },
    onError: (error, postId) => {
      showErrorToast(error);
      // The card was stale: the post has been removed or deleted since it was fetched.
      if (hasErrorCode(error, 'post_removed', 'not_found')) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
        invalidatePostLists();
      }
    },
  });
}

export function useDeletePostMutation(
  postId: string,
  onDeleted: () => void
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deletePost(postId).catch(ignoreNotFound),
    onSuccess: () => {
      onDeleted();
      removeCachedCard(queryKeys.postLists, postId);
      queryClient.removeQueries({ queryKey: queryKeys.post(postId) });
      queryClient.removeQueries({ queryKey: queryKeys.answers(postId) });
      invalidatePostLists();
    },
  });
}

function removeCachedCard(queryKey: readonly string[], postId: string): void {
  queryClient.setQueriesData<InfiniteData<PostCardPage>>({ queryKey }, (list) =>
    removePageItem(list, postId)
  );
}
