import { createPost, updatePost } from '@/api/generated/endpoints';
import type { Post, PostCreateRequest } from '@/api/generated/endpoints.schemas';

/** After this, a changed draft is taken for another listing, so it overwrites no live post. */
const RETRY_WINDOW_MS = 60 * 60_000;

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
  idempotencyKey: string,
  retryWindowMs: number = RETRY_WINDOW_MS
): Promise<Post> {
  const post = await createPost(request, { 'Idempotency-Key': idempotencyKey });
  if (post.status === 'active') {
    if (matchesRequest(post, request)) return post;
    const { category: _category, ...changes } = request;
    const ageMs = Date.now() - Date.parse(post.createdAt);
    if (ageMs < retryWindowMs) return updatePost(post.id, changes);
  }
  // The earlier post has ended or is another listing. The new one's key must also survive a retry.
  // Its window is unlimited, or a phone whose clock is ahead could repeat this step.
  return publishPost(request, `after:${post.id}`, Infinity);
}
