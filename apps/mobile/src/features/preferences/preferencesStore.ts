import * as z from 'zod';

import { UiLanguage } from '@/api/generated/endpoints.schemas';
import { getDeviceLanguage, i18n } from '@/i18n';
import { createPersistedStore } from '@/storage/persistedStore';

const preferencesSchema = z.object({
  language: z.enum(UiLanguage).catch(getDeviceLanguage),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null until onboarding ends. */
  cityId: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = createPersistedStore({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialState: { language: getDeviceLanguage(), appearance: 'system', cityId: null },
});

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
