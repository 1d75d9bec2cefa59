import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { spacing } from '@/theme';

import { ErrorBanner } from './ErrorBanner';
import { QueryFallback } from './QueryFallback';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { showErrorToast } from './toast';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, 'data'> {
  /** An infinite query that selects its items with `flattenPages`. */
  query: UseInfiniteQueryResult<Item[]>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Shows only the first items, and loads no further page. */
  maxItemCount?: number;
}

/** A list that pulls to refresh, loads the next page ahead and marks its end. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  maxItemCount,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isPaging = maxItemCount === undefined;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showErrorToast(error);
  }

  function loadNextPage(): void {
    if (isPaging && query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <VirtualList
      data={isPaging ? query.data : query.data?.slice(0, maxItemCount)}
      keyExtractor={getItemId}
      scrollEnabled={!query.isLoading}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={isPaging && query.data?.length ? <ListFooter query={query} /> : null}
      {...listProps}
    />
  );
}

function getItemId(item: { id: string }): string {
  return item.id;
}

function ListFooter({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorBanner error={query.error} onRetry={() => void query.fetchNextPage()} />;
  }
  return (
    <View style={styles.footer}>
      {query.hasNextPage && isOnline ? (
        <Spinner />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t(query.hasNextPage ? 'common.offlineHint' : 'common.endOfList')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
