import { useEffect } from 'react';

import { findDraft, saveDraft } from './draftStore';
import { type EditorParams, getDraftKey } from './editorParams';
import type { PostForm } from './usePostForm';

/** Stores the form on every change, from the first one that the user makes. */
export function useDraftAutosave(
  { form, idempotencyKey }: PostForm,
  params: EditorParams,
  isEnabled: boolean
): void {
  const draftKey = getDraftKey(params);
  // An assistant draft's fields arrive in memory, so they must be stored before any change.
  const isPrefilled = 'draftId' in params;

  useEffect(() => {
    if (!isEnabled) return undefined;
    if (isPrefilled) saveDraft(draftKey, { values: form.getValues(), idempotencyKey });
    return form.subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) => {
        if (isDirty || findDraft(draftKey)) saveDraft(draftKey, { values, idempotencyKey });
      },
    });
  }, [form, idempotencyKey, draftKey, isPrefilled, isEnabled]);
}
