import type { InfiniteData } from '@tanstack/react-query';

import type { Answer, AnswerPage } from '@/api/generated/endpoints.schemas';
import { removePageItem } from '@/api/pagination';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { invalidatePostLists } from '@/features/posts/postCache';

type CachedThread = InfiniteData<AnswerPage> | undefined;

export function addCachedAnswer(answer: Answer): void {
  void updateThread(answer.postId, (thread) => appendAnswer(thread, answer));
}

export function removeCachedAnswer(answer: Answer): void {
  void updateThread(answer.postId, (thread) => removePageItem(thread, answer.id));
  // The removal moves the first answer of each later page into the page before it.
  void refetchThread(answer.postId);
}

export async function refetchThread(postId: string): Promise<void> {
  await waitForThreadFetch(postId);
  await queryClient.invalidateQueries({ queryKey: queryKeys.answers(postId) });
}

/** Refetches the post and the cards that show its answer count. */
export function invalidateAnswerCount(postId: string): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
  invalidatePostLists();
}

/** Until the last page is loaded the answer is left to paging, so that the thread has no gap. */
function appendAnswer(thread: CachedThread, answer: Answer): CachedThread {
  if (!thread) return undefined;
  const pages = thread.pages.map((page) =>
    page.nextPage === null && !page.results.some(({ id }) => id === answer.id)
      ? { ...page, results: [...page.results, answer] }
      : page
  );
  return { ...thread, pages };
}

/** Applies `update` now, and again after a running fetch, whose response may predate it. */
async function updateThread(
  postId: string,
  update: (thread: CachedThread) => CachedThread
): Promise<void> {
  queryClient.setQueryData(queryKeys.answers(postId), update);
  await waitForThreadFetch(postId);
  queryClient.setQueryData(queryKeys.answers(postId), update);
}

function waitForThreadFetch(postId: string): Promise<void> {
  // With these options, refetchQueries joins a running fetch and starts none.
  return queryClient.refetchQueries(
    { queryKey: queryKeys.answers(postId), fetchStatus: 'fetching' },
    { cancelRefetch: false }
  );
}
