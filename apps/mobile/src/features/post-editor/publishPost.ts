import { createPost, updatePost } from '@/api/generated/endpoints';
import type { Post, PostCreateRequest } from '@/api/generated/endpoints.schemas';

function matchesRequest(post: Post, request: PostCreateRequest): boolean {
  const storedFields = { ...post, photos: post.photos.map((photo) => photo.key) };
  return JSON.stringify({ ...storedFields, ...request }) === JSON.stringify(storedFields);
}

/**
 * Creates the post exactly once. If an earlier attempt succeeded but its response was lost, the
 * server returns that post unchanged, so what the user changed since is applied as an edit.
 */
export async function publishPost(
  request: PostCreateRequest,
  idempotencyKey: string
): Promise<Post> {
  const post = await createPost(request, { 'Idempotency-Key': idempotencyKey });
  // That earlier post has ended, so this is a new one. Its key must also be the same on a retry.
  if (post.status !== 'active') return publishPost(request, `after:${post.id}`);
  const { category: _category, ...changes } = request;
  return matchesRequest(post, request) ? post : updatePost(post.id, changes);
}
