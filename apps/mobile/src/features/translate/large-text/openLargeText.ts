import { router } from 'expo-router';
import { create } from 'zustand';

import type { Utterance } from '@/features/voice/audioSession';

interface LargeText extends Utterance {
  /** The same sentence in the user's own language. */
  caption?: string;
}

/** Carries the text to its screen, so that it is in no URL. */
export const useLargeTextStore = create<{ largeText: LargeText | null }>(() => ({
  largeText: null,
}));

export function openLargeText(largeText: LargeText): void {
  useLargeTextStore.setState({ largeText });
  router.push('/translate/large-text');
}

export function clearLargeText(): void {
  useLargeTextStore.setState({ largeText: null });
}
