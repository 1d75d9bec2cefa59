// PENDING: the BottomBar of a post's detail for its owner: Edit, Mark closed or Renew, Delete.
import type { Post } from '@/api/generated/endpoints.schemas';

export function OwnerActionBar(_props: { post: Post; isInline?: boolean }): null {
  return null;
}
