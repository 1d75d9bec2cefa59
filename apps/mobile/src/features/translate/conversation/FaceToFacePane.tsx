import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { OfflineHint } from '@/components/OfflineHint';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

import { NATIVE_LABELS } from '../languages';
import { fitFontSize } from '../large-text/fitFontSize';
import { MicrophoneButton } from './MicrophoneButton';
import { PendingCard, RecordingCard } from './TurnBubble';
import { COLORS_BY_SIDE, getSidePair, isTranslated, type Side, type Turn } from './turns';
import type { TurnRecorder } from './useTurnRecorder';

interface FaceToFacePaneProps {
  side: Side;
  /** Whether this person reads the UI language, and so gets the status messages. */
  isOwner?: boolean;
  latestTurn: Turn | undefined;
  turnRecorder: TurnRecorder;
}

function getTurnText(turn: Turn | undefined, language: TranslationLanguage): string | null {
  if (!turn || !isTranslated(turn)) return null;
  if (turn.sourceLang === language) return turn.sourceText;
  return turn.targetLang === language ? turn.translatedText : null;
}

/** One person's half of the screen: the latest turn in their language, and their microphone. */
export function FaceToFacePane(props: FaceToFacePaneProps): ReactElement {
  return (
    <View style={styles.pane}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <PaneContent {...props} />
        <OfflineHint />
      </ScrollView>
      <MicrophoneButton side={props.side} turnRecorder={props.turnRecorder} />
    </View>
  );
}

function PaneContent({
  side,
  isOwner,
  latestTurn,
  turnRecorder,
}: FaceToFacePaneProps): ReactElement {
  const { recorder, pair, recordingSide } = turnRecorder;
  if (recordingSide === side) return <RecordingCard side={side} recorder={recorder} />;
  if (latestTurn && !isTranslated(latestTurn)) {
    if (isOwner) return <PendingCard turn={latestTurn} />;
    if (!latestTurn.upload.error) return <Spinner />;
  }

  const language = getSidePair(pair, side).from;
  const text = getTurnText(latestTurn, language);
  return (
    <>
      <Text variant={text === null ? 'display' : 'label'} color="textSecondary" align="center">
        {NATIVE_LABELS[language].name}
      </Text>
      {text !== null && (
        <Text
          variant="display"
          color={COLORS_BY_SIDE[side].text}
          align="center"
          style={fitFontSize(text, { min: 20, max: 30 })}
        >
          {text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
