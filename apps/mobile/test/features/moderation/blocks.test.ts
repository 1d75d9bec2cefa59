import { buildPost } from '@test/support/factories';
import { buildPage, mockApi } from '@test/support/mockApi';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { addBlock } from '@/features/moderation/blocks';

const BLOCKED_POST = buildPost({ id: 'post-1', ownerId: 'blocked' });
const OTHER_POST = buildPost({ id: 'post-2', ownerId: 'other' });
const BLOCKED_ANSWER = { id: 'answer-1', authorId: 'blocked' };
const OTHER_ANSWER = { id: 'answer-2', authorId: 'other' };

function buildPages(items) {
  return { pages: [buildPage(items)], pageParams: [1] };
}

test.each([
  {
    name: 'list',
    queryKey: queryKeys.postList({ cityId: 'us-new-york', q: 'room' }),
    cachedData: buildPages([BLOCKED_POST, OTHER_POST]),
    expectedData: buildPages([OTHER_POST]),
  },
  {
    name: 'set of saved or assistant cards',
    queryKey: queryKeys.postCards(['post-1', 'post-2']),
    cachedData: [BLOCKED_POST, OTHER_POST],
    expectedData: [OTHER_POST],
  },
  {
    name: 'thread',
    queryKey: queryKeys.answers('post-2'),
    cachedData: buildPages([BLOCKED_ANSWER, OTHER_ANSWER]),
    expectedData: buildPages([OTHER_ANSWER]),
  },
  {
    name: 'post',
    queryKey: queryKeys.post('post-1'),
    cachedData: BLOCKED_POST,
    expectedData: undefined,
  },
])(
  'a block removes the user from a cached $name',
  async ({ queryKey, cachedData, expectedData }) => {
    mockApi.onPut('/account/blocks/blocked').reply(204);
    queryClient.setQueryData(queryKey, cachedData);

    await addBlock('blocked');

    expect(queryClient.getQueryData(queryKey)).toEqual(expectedData);
  }
);

test('a block keeps the cached posts of other users', async () => {
  mockApi.onPut('/account/blocks/blocked').reply(204);
  queryClient.setQueryData(queryKeys.post('post-2'), OTHER_POST);

  await addBlock('blocked');

  expect(queryClient.getQueryData(queryKeys.post('post-2'))).toEqual(OTHER_POST);
});
