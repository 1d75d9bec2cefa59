import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAudioSession } from '@/features/voice/audioSession';
import { ClipUploadStatus } from '@/features/voice/ClipUploadStatus';
import { RecordingMeter } from '@/features/voice/RecordingMeter';
import type { Recorder } from '@/features/voice/useRecorder';
import { createThemedStyles, spacing, useTheme } from '@/theme';

import { openLargeText } from '../large-text/openLargeText';
import { SpeakButton } from '../SpeakButton';
import {
  COLORS_BY_SIDE,
  getUtterance,
  isTranslated,
  type PendingTurn,
  type Side,
  type TranslationTurn,
  type Turn,
} from './turns';

/** A turn in a list, shifted toward its speaker's button. */
export const TurnBubble = memo(function TurnBubble({ turn }: { turn: Turn }): ReactElement {
  return (
    <View style={getSideMargin(turn.side)}>
      {isTranslated(turn) ? <TranslatedCard turn={turn} /> : <PendingCard turn={turn} />}
    </View>
  );
});

export function getSideMargin(side: Side): { marginLeft?: number; marginRight?: number } {
  return side === 'a' ? { marginRight: spacing.xxl } : { marginLeft: spacing.xxl };
}

function TranslatedCard({ turn }: { turn: TranslationTurn }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = COLORS_BY_SIDE[turn.side].text;
  const utterance = getUtterance(turn);

  function enlargeTurn(): void {
    // Opening another screen would cancel the recording.
    if (useAudioSession.getState().isRecording) return;
    openLargeText({ ...utterance, caption: turn.sourceText });
  }

  return (
    <Card style={styles.translated}>
      <Touchable
        accessibilityHint={t('translate.enlarge')}
        onPress={enlargeTurn}
        style={styles.texts}
      >
        <Text variant="label" weight="regular" color="textSecondary">
          {turn.sourceText}
        </Text>
        <Text variant="title" weight="semibold" color={color}>
          {turn.translatedText}
        </Text>
      </Touchable>
      <SpeakButton utterance={utterance} color={color} />
    </Card>
  );
}

export function PendingCard({ turn }: { turn: PendingTurn }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.status, turn.upload.error && styles.failed]}>
      <ClipUploadStatus
        upload={turn.upload}
        pendingLabel={t('translate.conversation.pending')}
        failedLabel={t('translate.conversation.failed')}
      />
    </Card>
  );
}

export function RecordingCard({
  side,
  recorder,
}: {
  side: Side;
  recorder: Recorder;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = COLORS_BY_SIDE[side].text;
  return (
    <Card style={[styles.status, { borderColor: colors[color] }]}>
      <RecordingMeter recorder={recorder} color={color} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  translated: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  texts: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  status: { padding: 6 },
  failed: { borderColor: colors.dangerSoft, backgroundColor: colors.dangerSoft },
}));
