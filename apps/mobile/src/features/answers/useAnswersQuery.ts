import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listAnswers } from '@/api/generated/endpoints';
import type { Answer, AnswerPage } from '@/api/generated/endpoints.schemas';
import { flattenPages, pageOptions } from '@/api/pagination';
import { queryKeys } from '@/api/queryKeys';

export function useAnswersQuery(postId: string): UseInfiniteQueryResult<Answer[]> {
  return useInfiniteQuery({
    queryKey: queryKeys.answers(postId),
    queryFn: ({ pageParam, signal }) => listAnswers(postId, { page: pageParam }, { signal }),
    select: selectAnswers,
    staleTime: 0,
    ...pageOptions,
  });
}

/** Sorts oldest first, because live events can arrive out of order. */
function selectAnswers(thread: InfiniteData<AnswerPage>): Answer[] {
  return flattenPages(thread).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}
