import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { Post, PostCard } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { useUserId } from '@/features/auth/sessionStore';
import { findCachedCard, invalidatePostLists } from '@/features/posts/postCache';
import { applyExpiry } from '@/features/posts/postExpiry';
import { usePostQuery } from '@/features/posts/postQueries';
import { useSavedCard } from '@/features/saved-items/savedPostsStore';

export interface PostDetail {
  query: UseQueryResult<Post>;
  /** Undefined until the whole post has loaded. */
  post: Post | undefined;
  /** The post, or until it loads, the card that the user pressed. */
  card: PostCard | undefined;
  isOwner: boolean;
  isNotFound: boolean;
}

/** The props of a layout that renders as soon as the card is known. */
export interface PostLayoutProps extends Pick<PostDetail, 'query' | 'post' | 'isOwner'> {
  card: PostCard;
}

/** Loads the post that the route names. */
export function usePostDetail(): PostDetail {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const query = usePostQuery(postId);
  const savedCard = useSavedCard(postId);
  const userId = useUserId();
  const isNotFound = hasErrorCode(query.error, 'not_found');

  useEffect(() => {
    if (isNotFound) discardCachedPost(postId);
  }, [isNotFound, postId]);

  if (isNotFound) return { query, post: undefined, card: undefined, isOwner: false, isNotFound };
  const post = query.data && applyExpiry(query.data, query.dataUpdatedAt);
  const card = post ?? findCachedCard(postId) ?? savedCard;
  return { query, post, card, isOwner: card?.ownerId === userId, isNotFound };
}

/** A failed refetch keeps its query's data, whose contacts would show again after a restart. */
function discardCachedPost(postId: string): void {
  const query = queryClient.getQueryCache().find({ queryKey: queryKeys.post(postId) });
  query?.setState({ data: undefined });
  invalidatePostLists();
}
