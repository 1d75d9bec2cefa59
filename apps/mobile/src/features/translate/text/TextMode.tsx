import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ErrorBanner } from '@/components/ErrorBanner';
import { useBottomPadding } from '@/components/useBottomPadding';
import { sizes, spacing } from '@/theme';

import { AccuracyNote } from '../AccuracyNote';
import { LanguageBar } from '../LanguageBar';
import { OfflineNotice } from '../OfflineNotice';
import { useOfferedLanguages } from '../useLanguagePair';
import { PendingResult } from './PendingResult';
import { ResultCard } from './ResultCard';
import { SourceCard } from './SourceCard';
import type { TextTranslationState } from './useTextTranslation';

// Keeps the Translate button, which is below the caret, above the keyboard.
const KEYBOARD_OFFSET = sizes.touchTarget + spacing.xxxl;

interface TextModeProps {
  translation: TextTranslationState;
  onOpenPhrases: () => void;
}

export function TextMode({ translation, onOpenPhrases }: TextModeProps): ReactElement {
  const languages = useOfferedLanguages();
  const paddingBottom = useBottomPadding();
  const { pair, pendingSince, result, error, submitText } = translation;
  return (
    <>
      <LanguageBar
        languages={languages}
        pair={pair}
        onChange={translation.changePair}
        onSwap={translation.swapLanguages}
      />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <SourceCard translation={translation} />
        <OfflineNotice onOpenPhrases={onOpenPhrases} />
        <ErrorBanner error={error} onRetry={submitText} />
        {pendingSince !== null && <PendingResult key={pendingSince} onRetry={submitText} />}
        {result && <ResultCard result={result} />}
        <AccuracyNote />
      </KeyboardAwareScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
