import { router } from 'expo-router';
import { create } from 'zustand';

import { getLanguage } from '@/i18n';

import { detectLanguage } from './detectLanguage';
import type { LanguagePair } from './languages';

interface TranslationPrefill {
  text: string;
  /** Overrides the remembered pair for this visit. */
  pair: LanguagePair;
}

/** Carries the text to the Translate screen, so that it is in no URL. */
export const usePrefillStore = create<{ prefill: TranslationPrefill | null }>(() => ({
  prefill: null,
}));

/** Opens text mode with `text`, translating into the UI language, or out of it if it is in it. */
export function openTranslation(text: string): void {
  const from = detectLanguage(text);
  const otherLanguage = from === 'zh' ? 'en' : 'zh';
  const to = from === getLanguage() ? otherLanguage : getLanguage();
  usePrefillStore.setState({ prefill: { text, pair: { from, to } } });
  router.push('/translate');
}

export function clearPrefill(): void {
  usePrefillStore.setState({ prefill: null });
}
