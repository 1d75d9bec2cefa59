import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SquareSplitVertical from 'lucide-react-native/icons/square-split-vertical';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { stopPlayback } from '@/features/voice/audioSession';
import { useIsMicrophoneDenied } from '@/features/voice/microphonePermission';
import { spacing } from '@/theme';

import { ConversationMode } from './conversation/ConversationMode';
import { PhrasesMode } from './phrases/PhrasesMode';
import { TextMode } from './text/TextMode';
import { useTextTranslation } from './text/useTextTranslation';

const MODES = ['text', 'conversation', 'phrases'] as const;
type Mode = (typeof MODES)[number];

export function TranslateScreen(): ReactElement {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const [mode, setMode] = useState<Mode>('text');
  // Held here, so that typed text outlasts a change of mode.
  const textTranslation = useTextTranslation();

  function changeMode(newMode: Mode): void {
    stopPlayback();
    setMode(newMode);
  }

  return (
    <Screen>
      <ScreenHeader title={t('translate.title')}>
        {mode === 'conversation' && !isMicrophoneDenied && (
          <IconButton
            icon={SquareSplitVertical}
            label={t('translate.conversation.faceToFace')}
            onPress={() => router.push('/translate/face-to-face')}
          />
        )}
        <IconButton
          icon={Bookmark}
          label={t('translate.saved.title')}
          onPress={() => router.push('/translate/saved')}
        />
      </ScreenHeader>
      <View style={styles.modes}>
        <SegmentedControl
          label={t('translate.mode')}
          options={MODES.map((value) => ({ value, label: t(`translate.${value}.title`) }))}
          value={mode}
          onChange={changeMode}
        />
      </View>
      {mode === 'text' && (
        <TextMode translation={textTranslation} onOpenPhrases={() => changeMode('phrases')} />
      )}
      {mode === 'conversation' && (
        <ConversationMode
          onOpenText={() => changeMode('text')}
          onOpenPhrases={() => changeMode('phrases')}
        />
      )}
      {mode === 'phrases' && <PhrasesMode />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.lg },
});
