import { router } from 'expo-router';
import * as z from 'zod';

import { createPersistedStore } from '@/storage/persistedStore';

import { type EditorParams, editorParamsSchema } from './editorParams';

/** Names the editor that is waiting for the photo picker, while which Android may kill the app. */
const useInterruptedEditorStore = createPersistedStore({
  name: 'interruptedEditor',
  version: 1,
  isPrivate: true,
  schema: z.object({ params: editorParamsSchema.nullable() }),
  initialState: { params: null },
});

export function setInterruptedEditor(params: EditorParams | null): void {
  useInterruptedEditorStore.setState({ params });
}

/** At startup, returns to the editor whose picker outlived the app, to collect its photos. */
export function reopenInterruptedEditor(): void {
  const { params } = useInterruptedEditorStore.getState();
  if (!params) return;
  setInterruptedEditor(null);
  router.navigate({ pathname: '/editor', params });
}
