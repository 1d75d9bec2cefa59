import { useEffect } from 'react';

import { subscribeToThread } from '@/api/threadSocket';
import { useSessionStore } from '@/features/auth/sessionStore';

import { addCachedAnswer, invalidateAnswerCount, refetchThread } from './answerCache';
import { useIsThreadLive } from './useIsThreadLive';

/** Adds new answers to the cached thread as the server announces them. */
export function useLiveAnswers(postId: string): void {
  const isLive = useIsThreadLive();
  const token = useSessionStore((state) => state.session?.token ?? null);

  useEffect(() => {
    if (!isLive) return undefined;
    let hasReceivedAnswer = false;
    const unsubscribe = subscribeToThread({
      postId,
      token,
      onSubscribed: () => void refetchThread(postId),
      onAnswer: (answer) => {
        hasReceivedAnswer = true;
        addCachedAnswer(answer);
      },
    });
    return () => {
      unsubscribe();
      // Deferred to here, so that an event does not make every reader refetch their lists.
      if (hasReceivedAnswer) invalidateAnswerCount(postId);
    };
  }, [isLive, postId, token]);
}
