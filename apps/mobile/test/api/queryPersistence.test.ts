import { dehydrate, QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { MAX_CACHE_CHARACTER_COUNT, persistOptions, serializeCache } from '@/api/queryPersistence';

let client;

beforeEach(() => {
  client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function getPersistedQueries() {
  const clientState = dehydrate(client, persistOptions.dehydrateOptions);
  return JSON.parse(serializeCache({ timestamp: 0, buster: '', clientState })).clientState.queries;
}

async function failRefetch(code) {
  client.setQueryData(['post'], 'cached', { updatedAt: 1 });
  await client.prefetchQuery({
    queryKey: ['post'],
    queryFn: () => Promise.reject(new ApiError(code)),
  });
}

test('the oldest query is dropped when the cache is full', () => {
  const text = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4);
  for (const updatedAt of [2, 1, 3]) client.setQueryData([updatedAt], text, { updatedAt });

  expect(getPersistedQueries().map((query) => query.queryKey)).toEqual([[3], [2]]);
});

test('a list keeps only its first page', () => {
  client.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [1, 2] });

  expect(getPersistedQueries()[0].state.data).toEqual({ pages: ['first'], pageParams: [1] });
});

test('data survives a refetch that failed offline', async () => {
  await failRefetch('offline');

  expect(getPersistedQueries()[0].state).toMatchObject({ data: 'cached', error: null });
});

test('a post that the server no longer has is dropped', async () => {
  await failRefetch('not_found');

  expect(getPersistedQueries()).toEqual([]);
});
