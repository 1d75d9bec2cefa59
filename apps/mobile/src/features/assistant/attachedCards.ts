import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPostCards } from '@/api/generated/endpoints';
import type { PostCard } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';

const MAX_BATCH_SIZE = 100;

interface Batch {
  postIds: Set<string>;
  response: Promise<PostCard[]>;
}

let openBatch: Batch | undefined;

/** Starts a request that takes further ids until the current task ends. */
function createBatch(): Batch {
  const postIds = new Set<string>();
  const response = Promise.resolve().then(() => {
    openBatch = undefined;
    return listPostCards({ ids: [...postIds] });
  });
  return { postIds, response };
}

async function fetchCardsInBatch(postIds: string[]): Promise<PostCard[]> {
  if (!openBatch || openBatch.postIds.size + postIds.length > MAX_BATCH_SIZE) {
    openBatch = createBatch();
  }
  for (const postId of postIds) openBatch.postIds.add(postId);
  return (await openBatch.response).filter((card) => postIds.includes(card.id));
}

/**
 * The current cards of one message. A post that is gone is absent. Messages that mount or refetch
 * together share one request.
 */
export function useAttachedCardsQuery(postIds: string[]): UseQueryResult<PostCard[]> {
  return useQuery({
    queryKey: queryKeys.postCards(postIds),
    queryFn: () => fetchCardsInBatch(postIds),
  });
}

/** Stores `cards` for useAttachedCardsQuery, and returns their ids. */
export function cacheAttachedCards(cards: PostCard[]): string[] {
  const postIds = cards.map((card) => card.id);
  queryClient.setQueryData(queryKeys.postCards(postIds), cards);
  return postIds;
}
