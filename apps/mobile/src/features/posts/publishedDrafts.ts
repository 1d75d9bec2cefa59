import * as z from 'zod';

import { createPersistedStore } from '@/storage/persistedStore';

const MAX_ENTRY_COUNT = 200;

const usePublishedDraftsStore = createPersistedStore({
  name: 'publishedDrafts',
  version: 1,
  isPrivate: true,
  schema: z.object({ entries: z.array(z.object({ draftId: z.string(), postId: z.string() })) }),
  initialState: { entries: [] },
});

/** Links an assistant draft to its post, whether its card or the editor published it. */
export function recordPublishedDraft(draftId: string, postId: string): void {
  usePublishedDraftsStore.setState(({ entries }) => ({
    entries: [...entries, { draftId, postId }].slice(-MAX_ENTRY_COUNT),
  }));
}

export function usePublishedPostId(draftId: string): string | undefined {
  return usePublishedDraftsStore(
    ({ entries }) => entries.find((entry) => entry.draftId === draftId)?.postId
  );
}
