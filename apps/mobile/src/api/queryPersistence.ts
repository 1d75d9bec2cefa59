import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS } from './queryClient';

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache' }),
  maxAge: CACHE_MAX_AGE_MS,
  // Raise it when the shape of a cached response changes.
  buster: '1',
  // The default drops a query whose last refetch failed, which is the one needed offline.
  dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
};
