import { buildPost } from '@test/support/factories';
import { mockApi } from '@test/support/mockApi';

import { publishPost } from '@/features/post-editor/publishPost';

test('a draft that was rewritten a day after a lost response leaves the live post alone', async () => {
  const request = { category: 'rental', cityId: 'us-new-york', title: 'A second room' };
  const createdAt = new Date(Date.now() - 86_400_000).toISOString();
  mockApi.onPost('/posts').replyOnce(201, buildPost({ id: 'live-post', createdAt }));
  mockApi.onPost('/posts').replyOnce(201, buildPost({ id: 'new-post', ...request }));

  const post = await publishPost(request, 'draft-key');

  expect(post.id).toBe('new-post');
  expect(mockApi.history.patch).toEqual([]);
});
