import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { hasErrorCode } from './errors';
import { CACHE_MAX_AGE_MS } from './queryClient';

// Android cannot read back a value above 2 MB, and a Chinese character takes 3 bytes.
export const MAX_CACHE_CHARACTER_COUNT = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queryCache',
    serialize: serializeCache,
  }),
  maxAge: CACHE_MAX_AGE_MS,
  // Raise it when the shape of a cached response changes.
  buster: '1',
  dehydrateOptions: {
    // The default drops a query whose last refetch failed, which is the one needed offline.
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && !hasErrorCode(state.error, 'not_found'),
  },
};

/** Serializes the most recently fetched queries that fit in MAX_CACHE_CHARACTER_COUNT. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of candidates) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CACHE_CHARACTER_COUNT) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps the first page of a list, and forgets a failed refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}
