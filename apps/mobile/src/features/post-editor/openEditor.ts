// PENDING
import type { Category, PostCreateRequest } from '@/api/generated/endpoints.schemas';

/** Asks a guest to sign in, then opens the editor on the category's stored draft. */
export async function openNewPostEditor(_category: Category): Promise<void> {}

export function openExistingPostEditor(_postId: string): void {}

/** Opens the editor on an assistant draft. `draftId` is the Idempotency-Key of its publication. */
export function openPrefilledEditor(_options: {
  draftId: string;
  fields: Partial<PostCreateRequest> & Pick<PostCreateRequest, 'category'>;
  focusField?: keyof PostCreateRequest | 'contact';
}): void {}
