import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { appendTranscript } from '@/features/voice/appendTranscript';
import { DictationButton } from '@/features/voice/DictationButton';
import { DictationStrip } from '@/features/voice/DictationStrip';
import { MicrophoneDeniedRow } from '@/features/voice/MicrophoneDeniedRow';
import { useIsMicrophoneDenied } from '@/features/voice/microphonePermission';
import { type Dictation, useDictation } from '@/features/voice/useDictation';
import { cleanText, countCharacters } from '@/i18n/text';

import { useEditor } from '../editorContext';
import { TEXT_LENGTHS, type TextFieldName } from '../postFormSchema';
import type { PostFormValues } from '../postFormValues';
import { usePostKind } from '../usePostKind';
import { Counter } from './Counter';
import { FieldContainer } from './FieldContainer';

/** The title and the description, which share one microphone, with `children` between them. */
export function TextFields({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const kind = usePostKind();
  const { setIsDictating } = useEditor();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const { getValues, setValue, getFieldState } = useFormContext<PostFormValues>();
  const [dictatedName, setDictatedName] = useState<TextFieldName>('title');
  const dictation = useDictation({
    onTranscript: (transcript) =>
      setValue(dictatedName, appendTranscript(getValues(dictatedName), transcript), {
        shouldDirty: true,
        shouldValidate: getFieldState(dictatedName).invalid,
      }),
  });

  const isDictating = dictation.isActive && !isMicrophoneDenied;
  useEffect(() => setIsDictating(isDictating), [isDictating, setIsDictating]);

  /** Returns null while the microphone serves the other field. */
  function getDictation(name: TextFieldName): Dictation | null {
    if (dictation.isActive && name !== dictatedName) return null;
    const start = (): Promise<void> => {
      setDictatedName(name);
      return dictation.start();
    };
    return { ...dictation, start };
  }

  return (
    <>
      <DictatedTextField
        name="title"
        dictation={getDictation('title')}
        label={t(kind === 'help' ? 'editor.question' : 'editor.title')}
        placeholder={t(`editor.kinds.${kind}.titleExample`)}
        enterKeyHint="done"
      />
      {children}
      <DictatedTextField
        name="body"
        dictation={getDictation('body')}
        label={t('editor.body')}
        placeholder={t(`editor.kinds.${kind}.bodyPrompt`)}
        multiline
        style={styles.bodyInput}
      />
      {isMicrophoneDenied && !dictation.isActive && (
        <RowGroup>
          <MicrophoneDeniedRow />
        </RowGroup>
      )}
    </>
  );
}

interface DictatedTextFieldProps extends TextFieldProps {
  name: TextFieldName;
  dictation: Dictation | null;
}

function DictatedTextField({ name, dictation, ...props }: DictatedTextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PostFormValues, TextFieldName>({ name });
  return (
    <FieldContainer name={name}>
      <TextField
        ref={ref}
        autoComplete="off"
        labelAccessory={
          <Counter count={countCharacters(cleanText(value))} max={TEXT_LENGTHS[name].max} />
        }
        trailing={dictation && !dictation.isActive && <DictationButton dictation={dictation} />}
        error={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        {...props}
      />
      {dictation && <DictationStrip dictation={dictation} />}
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  // A long text scrolls inside the field, so that its counter and its error stay in view.
  bodyInput: { maxHeight: 266 },
});
