import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Composer, type ComposerProps } from '@/components/Composer';
import { spacing } from '@/theme';

import { appendTranscript } from './appendTranscript';
import { DictationButton } from './DictationButton';
import { DictationStrip } from './DictationStrip';
import { useIsMicrophoneDenied } from './microphonePermission';
import { useDictation } from './useDictation';

interface VoiceComposerProps extends ComposerProps {
  /** Starts dictation once, as soon as it is true and the screen is focused. */
  autoStartDictation?: boolean;
}

/** A Composer with dictation that adds to its value. */
export function VoiceComposer({ autoStartDictation, ...props }: VoiceComposerProps): ReactElement {
  const isFocused = useIsFocused();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const dictation = useDictation({
    onTranscript: (transcript) => props.onChangeText(appendTranscript(props.value, transcript)),
  });

  const hasAutoStartedRef = useRef(false);
  useEffect(() => {
    if (!autoStartDictation || !isFocused || hasAutoStartedRef.current) return;
    hasAutoStartedRef.current = true;
    void dictation.start();
  }, [autoStartDictation, isFocused, dictation]);

  const canDictate = !isMicrophoneDenied && props.editable !== false;
  return (
    <View style={styles.container}>
      <DictationStrip dictation={dictation} />
      <Composer
        accessory={canDictate && <DictationButton dictation={dictation} />}
        emptyAccessory={canDictate && <DictationButton variant="primary" dictation={dictation} />}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
