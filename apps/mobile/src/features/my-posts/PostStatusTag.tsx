// PENDING: "Active · 29 days left", "Expired", "Closed", "Under review", "Removed".
import type { Post } from '@/api/generated/endpoints.schemas';

export function PostStatusTag(_props: { post: Post }): null {
  return null;
}
