// PENDING: the calm tip of the category, or the specific scam warning.
import type { Post } from '@/api/generated/endpoints.schemas';

export function SafetyNotice(_props: { post: Post }): null {
  return null;
}
