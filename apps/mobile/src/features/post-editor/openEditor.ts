import { router } from 'expo-router';

import type { Category, PostCreateRequest } from '@/api/generated/endpoints.schemas';
import { requireSignIn } from '@/features/auth/signInGate';

type PrefilledFields = Partial<PostCreateRequest> & Pick<PostCreateRequest, 'category'>;

// Kept out of the route's parameters, so that a link cannot write the user's post.
const prefilledFieldsByDraftId = new Map<string, PrefilledFields>();

/** Asks a guest to sign in, then opens the editor on the category's stored draft. */
export async function openNewPostEditor(category: Category): Promise<void> {
  if (await requireSignIn('post')) router.navigate({ pathname: '/editor', params: { category } });
}

export function openExistingPostEditor(postId: string): void {
  router.navigate({ pathname: '/editor', params: { postId } });
}

/** Opens the editor on an assistant draft. `draftId` is the Idempotency-Key of its publication. */
export function openPrefilledEditor({
  fields,
  ...params
}: {
  draftId: string;
  fields: PrefilledFields;
  focusField?: keyof PostCreateRequest | 'contact';
}): void {
  prefilledFieldsByDraftId.set(params.draftId, fields);
  router.navigate({ pathname: '/editor', params: { ...params, category: fields.category } });
}

export function getPrefilledFields(draftId: string): PrefilledFields | undefined {
  return prefilledFieldsByDraftId.get(draftId);
}
