import * as z from 'zod';

import { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { createPersistedStore } from '@/storage/persistedStore';

const languageSchema = z.enum(TranslationLanguage);

export const useTranslatePreferences = createPersistedStore({
  name: 'translatePreferences',
  version: 1,
  schema: z.object({
    /** Null until the user chooses. */
    pair: z.object({ from: languageSchema, to: languageSchema }).nullable().catch(null),
    isAutoSpeakEnabled: z.boolean().catch(true),
  }),
  initialState: { pair: null, isAutoSpeakEnabled: true },
});
