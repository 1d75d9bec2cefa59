import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { showErrorToast } from '@/components/toast';
import { usePostCardsQuery } from '@/features/posts/postQueries';

import { updateSavedCards } from './savedPostsStore';

const SAVED_ITEM_QUERY_KEYS = [queryKeys.allPostCards, queryKeys.allNewPostCounts];

interface SavedItemsRefresh {
  isRefreshing: boolean;
  refreshItems: () => Promise<void>;
}

/** Keeps the stored cards and the counts of new posts current: on each visit, and on a pull. */
export function useSavedItemsRefresh(savedPostIds: string[]): SavedItemsRefresh {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data: currentCards, dataUpdatedAt } = usePostCardsQuery(savedPostIds);

  useEffect(() => {
    if (currentCards) updateSavedCards(currentCards, dataUpdatedAt);
  }, [currentCards, dataUpdatedAt]);

  // A tab stays mounted, so its queries do not refetch by themselves when the user returns to it.
  useFocusEffect(
    useCallback(() => {
      for (const queryKey of SAVED_ITEM_QUERY_KEYS) {
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      }
    }, [])
  );

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all(
      SAVED_ITEM_QUERY_KEYS.map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }, { throwOnError: true })
      )
    ).catch(showErrorToast);
    setIsRefreshing(false);
  }

  return { isRefreshing: isRefreshing && isOnline, refreshItems };
}
