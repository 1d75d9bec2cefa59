import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getPost, listPostCards, listPosts } from '@/api/generated/endpoints';
import type { ListPostsParams, Post, PostCard } from '@/api/generated/endpoints.schemas';
import { flattenPages, pageOptions } from '@/api/pagination';
import { queryKeys } from '@/api/queryKeys';

export function usePostListQuery(filters: ListPostsParams): UseInfiniteQueryResult<PostCard[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.postList(filters),
    queryFn: ({ pageParam, signal }) => listPosts({ ...filters, page: pageParam }, { signal }),
    select: flattenPages<PostCard>,
    ...pageOptions,
  });
}

/** The current cards of up to 100 posts stored on the phone. A post that is gone is absent. */
export function usePostCardsQuery(postIds: string[]): UseQueryResult<PostCard[]> {
  return useQuery({
    queryKey: queryKeys.postCards(postIds),
    queryFn: ({ signal }) => listPostCards({ ids: postIds }, { signal }),
    enabled: postIds.length > 0,
  });
}

export function usePostQuery(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: queryKeys.post(postId),
    queryFn: ({ signal }) => getPost(postId, { signal }),
  });
}
