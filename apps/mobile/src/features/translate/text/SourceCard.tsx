import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { appendTranscript } from '@/features/voice/appendTranscript';
import { DictationButton } from '@/features/voice/DictationButton';
import { DictationStrip } from '@/features/voice/DictationStrip';
import { useDictation } from '@/features/voice/useDictation';
import { countCharacters } from '@/i18n/text';
import { spacing } from '@/theme';

import { MAX_TEXT_LENGTH, type TextTranslationState } from './useTextTranslation';

export function SourceCard({ translation }: { translation: TextTranslationState }): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { text, pair, changeText } = translation;
  const dictation = useDictation({
    language: pair.from,
    onTranscript: (transcript) => changeText(appendTranscript(text, transcript)),
  });
  const lengths = { length: countCharacters(text.trim()), limit: MAX_TEXT_LENGTH };
  const isTooLong = lengths.length > MAX_TEXT_LENGTH;

  return (
    <>
      <Field error={isTooLong ? t('translate.text.tooLong', lengths) : undefined}>
        <Card>
          <View style={styles.inputRow}>
            <TextInput
              multiline
              aria-label={t('translate.text.input')}
              placeholder={t('translate.text.placeholder')}
              value={text}
              onChangeText={changeText}
              style={[styles.input, { minHeight: windowHeight / 7, maxHeight: windowHeight / 4 }]}
            />
            {text !== '' && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('common.clear')}
                onPress={() => changeText('')}
                style={styles.clearButton}
              />
            )}
          </View>
          <View style={styles.actions}>
            <Text
              variant="caption"
              color={isTooLong ? 'danger' : 'textSecondary'}
              style={styles.counter}
            >
              {t('translate.text.counter', lengths)}
            </Text>
            <DictationButton dictation={dictation} />
            <Button
              size="small"
              label={t('translate.text.submit')}
              disabled={!translation.canSubmit || translation.pendingSince !== null}
              onPress={translation.submitText}
              style={styles.submitButton}
            />
          </View>
        </Card>
      </Field>
      <DictationStrip dictation={dictation} />
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { marginTop: spacing.lg, paddingLeft: spacing.lg, fontSize: 18, lineHeight: 26 },
  clearButton: { marginTop: 6, marginRight: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  counter: { flexGrow: 1 },
  submitButton: { paddingHorizontal: spacing.lg },
});
