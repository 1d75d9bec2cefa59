import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { deleteDraft } from './draftStore';
import { editorParamsSchema, getDraftKey } from './editorParams';
import { ExistingPostEditor } from './ExistingPostEditor';
import { getPrefilledFields } from './openEditor';
import { PostEditor } from './PostEditor';

export function EditorScreen(): ReactElement {
  const params = editorParamsSchema.safeParse(useLocalSearchParams()).data;
  const [discardCount, setDiscardCount] = useState(0);
  if (!params) return <Redirect href="/" />;

  const draftKey = getDraftKey(params);
  const editorKey = `${draftKey}:${discardCount}`;

  function discardDraft(): void {
    deleteDraft(draftKey);
    setDiscardCount(discardCount + 1);
  }

  if ('postId' in params) {
    return <ExistingPostEditor key={editorKey} postId={params.postId} onDiscard={discardDraft} />;
  }
  const prefilledFields = params.draftId ? getPrefilledFields(params.draftId) : undefined;
  return (
    <PostEditor
      key={editorKey}
      params={params}
      initialPost={{ ...prefilledFields, category: params.category, photos: [] }}
      focusField={params.focusField}
      onDiscard={discardDraft}
    />
  );
}
