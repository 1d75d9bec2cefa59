import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';

import { useIsOnline } from '@/api/connectivity';
import { OfflineHint } from '@/components/OfflineHint';
import { Text } from '@/components/Text';
import { VoiceComposer } from '@/features/voice/VoiceComposer';
import { cleanText, countCharacters } from '@/i18n/text';
import { createPersistedStore } from '@/storage/persistedStore';

const MAX_MESSAGE_LENGTH = 2000;

const useUnsentTextStore = createPersistedStore({
  name: 'assistantUnsentText',
  version: 1,
  isPrivate: true,
  schema: z.object({ text: z.string() }),
  initialState: { text: '' },
});

function setUnsentText(text: string): void {
  useUnsentTextStore.setState({ text });
}

interface MessageComposerProps {
  /** Resolves to whether the message was sent. If not, its text stays in the field. */
  onSend: (text: string) => Promise<boolean>;
  isAwaitingReply: boolean;
  autoStartDictation: boolean;
}

/** The only reader of the unsent text, so that typing does not render the message list. */
export function MessageComposer({
  onSend,
  isAwaitingReply,
  autoStartDictation,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text } = useUnsentTextStore();
  const excessLength = countCharacters(cleanText(text)) - MAX_MESSAGE_LENGTH;

  async function sendText(): Promise<void> {
    // Most replies carry cards, which need the space that the keyboard takes.
    Keyboard.dismiss();
    if (await onSend(cleanText(text))) setUnsentText('');
  }

  return (
    <>
      <OfflineHint />
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger" align="center">
          {t('assistant.tooLong', { count: excessLength })}
        </Text>
      )}
      <VoiceComposer
        value={text}
        onChangeText={setUnsentText}
        placeholder={t('assistant.placeholder')}
        onSend={() => void sendText()}
        isSendDisabled={!isOnline || isAwaitingReply || excessLength > 0}
        autoStartDictation={autoStartDictation}
      />
    </>
  );
}
