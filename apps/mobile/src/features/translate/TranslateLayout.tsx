import { Stack, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { stopPlayback } from '@/features/voice/audioSession';

import { clearConversation } from './conversation/conversationStore';
import { clearLargeText } from './large-text/openLargeText';
import { clearPrefill } from './openTranslation';

/** One visit to Translate. Leaving it drops unsaved turns and their clips. */
export function TranslateLayout(): ReactElement {
  const pathname = usePathname();
  useEffect(() => stopPlayback, [pathname]);
  useEffect(
    () => () => {
      clearConversation();
      clearLargeText();
      clearPrefill();
    },
    []
  );
  return <Stack screenOptions={{ headerShown: false }} />;
}
