import type { PostCard } from '@/api/generated/endpoints.schemas';

/**
 * Closes a stored post that has expired since `fetchedAt`, in epoch milliseconds. If the server
 * called it active after its expiry, the phone's clock is ahead, and the server's status stands.
 */
export function applyExpiry<Card extends PostCard>(post: Card, fetchedAt: number): Card {
  const expiresAt = Date.parse(post.expiresAt);
  const hasExpired = post.status === 'active' && fetchedAt < expiresAt && expiresAt <= Date.now();
  return hasExpired ? { ...post, status: 'closed' } : post;
}
