import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { requireSignIn } from '@/features/auth/signInGate';

import type { EditorParams } from './editorParams';
import type { PostFields } from './postFormSchema';
import { getServerFieldErrors } from './serverFieldErrors';
import type { PostForm } from './usePostForm';
import { useSavePostMutation } from './useSavePostMutation';

export interface PostSubmission {
  submit: () => Promise<void>;
  isSaving: boolean;
  isSaved: boolean;
  /** The last failure, unless a field shows it. */
  error: Error | null;
}

/** Validates and saves the form, then opens the post or shows what went wrong. */
export function usePostSubmission(
  postForm: PostForm,
  params: EditorParams,
  scrollToFirstError: () => void
): PostSubmission {
  const { form } = postForm;
  const { t } = useTranslation();
  const { mutate, reset, data, error, isPending } = useSavePostMutation(params, postForm);

  function openSavedPost(post: Post): void {
    const isEdit = 'postId' in params;
    playSuccessHaptic();
    showToast(t(isEdit ? 'editor.updated' : 'editor.published'));
    // An edit usually starts from the post's own screen, which must not be in the stack twice.
    if (isEdit) router.dismissTo(`/posts/${post.id}`);
    else router.replace(`/posts/${post.id}`);
  }

  function showErrors(): void {
    playErrorHaptic();
    scrollToFirstError();
  }

  function showServerErrors(serverError: Error): void {
    for (const { name, message } of getServerFieldErrors(serverError)) {
      form.setError(name, { type: 'server', message });
    }
    showErrors();
  }

  async function savePost(fields: PostFields): Promise<void> {
    if (!(await requireSignIn('post'))) return;
    // These callbacks do not run if the user has closed the editor in the meantime.
    mutate(fields, {
      onSuccess: (post) => (post ? openSavedPost(post) : showErrors()),
      onError: showServerErrors,
    });
  }

  function submit(): Promise<void> {
    Keyboard.dismiss();
    reset();
    return form.handleSubmit(savePost, showErrors)();
  }

  return {
    submit,
    isSaving: isPending,
    isSaved: Boolean(data),
    error: getServerFieldErrors(error).length > 0 ? null : error,
  };
}
