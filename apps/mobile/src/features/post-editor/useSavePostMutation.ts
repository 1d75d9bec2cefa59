import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { toApiError } from '@/api/errors';
import { updatePost } from '@/api/generated/endpoints';
import type { Post } from '@/api/generated/endpoints.schemas';
import { cacheWrittenPost } from '@/features/posts/postCache';
import { recordPublishedDraft } from '@/features/posts/publishedDrafts';

import { deleteDraft } from './draftStore';
import { type EditorParams, getDraftKey } from './editorParams';
import type { PostFields } from './postFormSchema';
import { publishPost } from './publishPost';
import type { PostForm } from './usePostForm';

/** Waits for the photos, then writes the post. It resolves to null if a photo did not upload. */
export function useSavePostMutation(
  params: EditorParams,
  { photoQueue, idempotencyKey }: PostForm
): UseMutationResult<Post | null, Error, PostFields> {
  async function writePost(fields: PostFields): Promise<Post | null> {
    const photos = await photoQueue.waitForKeys();
    if (!photos) return null;
    if ('postId' in params) {
      const { category: _category, cityId: _cityId, ...changes } = fields;
      return updatePost(params.postId, { ...changes, photos });
    }
    const post = await publishPost({ ...fields, photos }, params.draftId ?? idempotencyKey);
    if (params.draftId) recordPublishedDraft(params.draftId, post.id);
    return post;
  }

  async function savePost(fields: PostFields): Promise<Post | null> {
    try {
      return await writePost(fields);
    } catch (error) {
      // The server purges an upload that no post has claimed within 24 hours.
      if (!toApiError(error).fields.photos?.includes('unknown_photo')) throw error;
      photoQueue.reuploadPhotos();
      return writePost(fields);
    }
  }

  return useMutation({
    mutationFn: savePost,
    onSuccess: (post) => {
      if (!post) return;
      cacheWrittenPost(post);
      deleteDraft(getDraftKey(params));
    },
  });
}
