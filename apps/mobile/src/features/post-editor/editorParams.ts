import * as z from 'zod';

import { Category } from '@/api/generated/endpoints.schemas';

/** The parameters of /editor: an existing post, or a new one that the assistant may have drafted. */
export const editorParamsSchema = z.union([
  z.object({ postId: z.string() }),
  z.object({
    category: z.enum(Category),
    draftId: z.string().optional(),
    focusField: z.string().optional(),
  }),
]);

export type EditorParams = z.infer<typeof editorParamsSchema>;

/** Each category, each edited post and each assistant draft has a stored draft of its own. */
export function getDraftKey(params: EditorParams): string {
  if ('postId' in params) return `post:${params.postId}`;
  return params.draftId ? `assistant:${params.draftId}` : params.category;
}
