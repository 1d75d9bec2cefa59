import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { createPersistedStore } from '@/storage/persistedStore';

const MAX_DRAFT_COUNT = 20;

const answerDraftSchema = z.object({
  postId: z.string(),
  text: z.string(),
  /** Changes with `text`, so that only a retry of the same text repeats it. */
  idempotencyKey: z.string(),
});

export type AnswerDraft = z.infer<typeof answerDraftSchema>;

const useAnswerDraftStore = createPersistedStore({
  name: 'answerDrafts',
  version: 1,
  schema: z.object({ drafts: z.array(answerDraftSchema) }),
  initialState: { drafts: [] },
  isPrivate: true,
});

export function useAnswerDraft(postId: string): AnswerDraft | undefined {
  return useAnswerDraftStore(({ drafts }) => findDraft(drafts, postId));
}

/** Stores the unsent answer to a post. Empty `text` deletes it. */
export function saveAnswerDraft(postId: string, text: string): void {
  useAnswerDraftStore.setState((state) => {
    const drafts = state.drafts.filter((draft) => draft.postId !== postId);
    if (text) drafts.push({ postId, text, idempotencyKey: randomUUID() });
    return { drafts: drafts.slice(-MAX_DRAFT_COUNT) };
  });
}

/** Removes the sent text from the draft, and keeps what was typed while it was being sent. */
export function clearSentText(sentDraft: AnswerDraft): void {
  const draft = findDraft(useAnswerDraftStore.getState().drafts, sentDraft.postId);
  if (draft) saveAnswerDraft(draft.postId, draft.text.replace(sentDraft.text, ''));
}

function findDraft(drafts: AnswerDraft[], postId: string): AnswerDraft | undefined {
  return drafts.find((draft) => draft.postId === postId);
}
