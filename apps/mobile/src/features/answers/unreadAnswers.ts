import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listUnreadAnswerCounts, markThreadRead } from '@/api/generated/endpoints';
import type { Post, UnreadAnswerCount } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { useUserId } from '@/features/auth/sessionStore';

import { useIsThreadLive } from './useIsThreadLive';

const POLL_INTERVAL_MS = 60_000;

/** Counts the unread answers to the user's posts, or to those that `matchesPost` accepts. */
export function useUnreadAnswerCount(
  matchesPost: (postId: string) => boolean = () => true
): number {
  const isSignedIn = useUserId() !== null;
  const { data: unreadCount = 0 } = useQuery({
    queryKey: queryKeys.unreadAnswers,
    queryFn: ({ signal }) => listUnreadAnswerCounts({ signal }),
    select: (counts: UnreadAnswerCount[]) =>
      counts.filter(({ postId }) => matchesPost(postId)).reduce((sum, { count }) => sum + count, 0),
    enabled: isSignedIn,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return isSignedIn ? unreadCount : 0;
}

/** Marks the asker's thread read when it opens, and again when `latestAnswerId` changes. */
export function useMarkThreadRead(post: Post, latestAnswerId: string | undefined): void {
  const isAsker = useUserId() === post.ownerId;
  const isLive = useIsThreadLive();
  const { mutate } = useMutation({
    mutationFn: (postId: string) => markThreadRead(postId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.unreadAnswers }),
  });

  useEffect(() => {
    if (isAsker && isLive && latestAnswerId) mutate(post.id);
  }, [isAsker, isLive, latestAnswerId, mutate, post.id]);
}
