import * as z from 'zod';

import { Category } from '@/api/generated/endpoints.schemas';
import { DAY_MS } from '@/i18n/dates';
import { createPersistedStore } from '@/storage/persistedStore';

import { clearDraftPhotos } from './draftPhotos';
import { postFormValuesSchema } from './postFormValues';

/** A category's draft never expires. The others do, because their post or message may be gone. */
const DRAFT_LIFETIME_MS = 30 * DAY_MS;

const draftSchema = z.object({
  values: postFormValuesSchema,
  idempotencyKey: z.string(),
  savedAt: z.number(),
});

type Draft = z.infer<typeof draftSchema>;

const useDraftStore = createPersistedStore({
  name: 'editorDrafts',
  version: 1,
  isPrivate: true,
  schema: z.object({ drafts: z.record(z.string(), draftSchema.optional().catch(undefined)) }),
  initialState: { drafts: {} },
});

export function findDraft(draftKey: string): Draft | undefined {
  return useDraftStore.getState().drafts[draftKey];
}

export function useHasDraft(draftKey: string): boolean {
  return useDraftStore(({ drafts }) => drafts[draftKey] !== undefined);
}

export function saveDraft(draftKey: string, draft: Omit<Draft, 'savedAt'>): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [draftKey]: { ...draft, savedAt: Date.now() } },
  }));
}

/** Deletes the draft, every expired draft, and their photo files. */
export function deleteDraft(draftKey: string): void {
  const retainedEntries = Object.entries(useDraftStore.getState().drafts).filter(
    ([key, draft]) => key !== draftKey && draft && !isExpired(key, draft)
  );
  useDraftStore.setState({ drafts: Object.fromEntries(retainedEntries) });
  clearDraftPhotos(retainedEntries.flatMap(([, draft]) => draft?.values.photos ?? []));
}

function isExpired(draftKey: string, draft: Draft): boolean {
  return !(draftKey in Category) && Date.now() - draft.savedAt > DRAFT_LIFETIME_MS;
}
