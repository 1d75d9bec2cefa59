import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/Screen';
import { findCity } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { spacing } from '@/theme';

import { DraftControls } from './DraftControls';
import { EditorContext } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { type EditorParams, getDraftKey } from './editorParams';
import { type FieldName, findFieldName } from './fieldNames';
import { PostFormFields } from './fields/PostFormFields';
import { findUploadError } from './photos/PhotoQueue';
import type { InitialPost } from './postFormValues';
import { SaveBar } from './SaveBar';
import { useDraftAutosave } from './useDraftAutosave';
import { useFieldScrolling } from './useFieldScrolling';
import { usePostForm } from './usePostForm';
import { usePostSubmission } from './usePostSubmission';

interface PostEditorProps {
  params: EditorParams;
  initialPost: InitialPost;
  /** The API name of the field at which the editor opens. */
  focusField?: string;
  onDiscard: () => void;
}

/** Each field subscribes to its own value, so typing never re-renders this component. */
export function PostEditor({
  params,
  initialPost,
  focusField,
  onDiscard,
}: PostEditorProps): ReactElement {
  const currentCity = useCity();
  const city = findCity(initialPost.cityId ?? null) ?? currentCity;
  const { scrollViewRef, contentRef, getContainerRef, scrollToField } = useFieldScrolling();
  const [saveBarHeight, setSaveBarHeight] = useState(0);
  const [isDictating, setIsDictating] = useState(false);
  const postForm = usePostForm(getDraftKey(params), initialPost, city);
  const { form, photoQueue } = postForm;
  const submission = usePostSubmission(postForm, params, () => scrollToField(hasError));
  useDraftAutosave(postForm, params, !submission.isSaved);

  function hasError(name: FieldName): boolean {
    if (name === 'photos' && findUploadError(photoQueue.store.getState())) return true;
    return form.getFieldState(name).error?.type !== undefined;
  }

  const revealFocusField = useEffectEvent(async () => {
    const fieldName = focusField && findFieldName(focusField);
    if (!fieldName) return;
    await scrollToField((name) => name === fieldName);
    form.setFocus(fieldName);
  });
  useEffect(() => void revealFocusField(), []);

  const editor = {
    params,
    category: initialPost.category,
    city,
    photoQueue,
    getContainerRef,
    setIsDictating,
  };
  return (
    <Screen>
      <EditorContext value={editor}>
        <FormProvider {...form}>
          <EditorHeader />
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={saveBarHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} style={[styles.content, submission.isSaving && styles.locked]}>
              <DraftControls onDiscard={onDiscard}>
                <PostFormFields canChangeCity={!initialPost.cityId} />
              </DraftControls>
            </View>
          </KeyboardAwareScrollView>
          <SaveBar
            submission={submission}
            isDictating={isDictating}
            onHeightChange={setSaveBarHeight}
          />
        </FormProvider>
      </EditorContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  // A change made while the request is in flight would not be saved.
  locked: { pointerEvents: 'box-only' },
});
