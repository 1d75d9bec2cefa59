import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { EmptyState } from '@/components/EmptyState';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useIsMicrophoneDenied } from '@/features/voice/microphonePermission';
import { spacing } from '@/theme';

import { AccuracyNote } from '../AccuracyNote';
import { LanguageBar } from '../LanguageBar';
import { OfflineNotice } from '../OfflineNotice';
import { setLanguagePair, useOfferedLanguages } from '../useLanguagePair';
import { AutoSpeakButton } from './AutoSpeakButton';
import { ConversationActions } from './ConversationActions';
import { useConversationStore } from './conversationStore';
import { MicrophoneButton } from './MicrophoneButton';
import { MicrophoneDenied } from './MicrophoneDenied';
import { getSideMargin, RecordingCard, TurnBubble } from './TurnBubble';
import { isTranslated } from './turns';
import { useTurnRecorder } from './useTurnRecorder';

interface ConversationModeProps {
  onOpenText: () => void;
  onOpenPhrases: () => void;
}

export function ConversationMode({
  onOpenText,
  onOpenPhrases,
}: ConversationModeProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const languages = useOfferedLanguages();
  const isOnline = useIsOnline();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const turns = useConversationStore((conversation) => conversation.turns);
  const turnRecorder = useTurnRecorder();
  const { recorder, pair, recordingSide } = turnRecorder;
  const scrollViewRef = useRef<ScrollView>(null);
  const isEmpty = turns.length === 0 && recordingSide === null;

  function scrollToLatestTurn(): void {
    if (!isEmpty) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View style={[styles.mode, { paddingBottom }]}>
      <LanguageBar
        languages={languages}
        pair={pair}
        disabled={recordingSide !== null}
        onChange={setLanguagePair}
      />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={styles.turns}
        onContentSizeChange={scrollToLatestTurn}
      >
        {isEmpty && isOnline && !isMicrophoneDenied && (
          <EmptyState
            icon={MessagesSquare}
            tone="translate"
            title={t('translate.conversation.empty.title')}
            description={t('translate.conversation.empty.description')}
          />
        )}
        {!isEmpty && <AccuracyNote />}
        {turns.map((turn) => (
          <TurnBubble key={turn.id} turn={turn} />
        ))}
        {recordingSide && (
          <View style={getSideMargin(recordingSide)}>
            <RecordingCard side={recordingSide} recorder={recorder} />
          </View>
        )}
        {!recordingSide && turns.some(isTranslated) && <ConversationActions />}
        <OfflineNotice onOpenPhrases={onOpenPhrases} />
        {isMicrophoneDenied && <MicrophoneDenied onOpenText={onOpenText} />}
      </ScrollView>
      {!isMicrophoneDenied && (
        <View style={styles.controls}>
          <View style={styles.microphone}>
            <MicrophoneButton side="a" turnRecorder={turnRecorder} />
          </View>
          <View style={styles.autoSpeak}>
            <AutoSpeakButton />
          </View>
          <View style={styles.microphone}>
            <MicrophoneButton side="b" turnRecorder={turnRecorder} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1 },
  turns: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // The height fits a label of two lines, so that the buttons stay still when a label changes.
  controls: { flexDirection: 'row', minHeight: 136, paddingHorizontal: spacing.lg },
  microphone: { flex: 1 },
  autoSpeak: { paddingTop: spacing.xl },
});
