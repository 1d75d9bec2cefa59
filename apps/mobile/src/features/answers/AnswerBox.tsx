import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { hasErrorCode } from '@/api/errors';
import { createAnswer } from '@/api/generated/endpoints';
import { ErrorBanner } from '@/components/ErrorBanner';
import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { OfflineHint } from '@/components/OfflineHint';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { requireSignIn } from '@/features/auth/signInGate';
import { VoiceComposer } from '@/features/voice/VoiceComposer';
import { cleanText, countCharacters } from '@/i18n/text';

import { addCachedAnswer, invalidateAnswerCount } from './answerCache';
import { type AnswerDraft, clearSentText, saveAnswerDraft, useAnswerDraft } from './answerDrafts';

const MAX_ANSWER_LENGTH = 1000;
const COUNTER_THRESHOLD = 900;

interface AnswerBoxProps {
  postId: string;
  placeholder: string;
  onSent: () => void;
}

export function AnswerBox({ postId, placeholder, onSent }: AnswerBoxProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draft = useAnswerDraft(postId);
  const text = draft?.text ?? '';
  const length = countCharacters(cleanText(text));
  const canSend = isOnline && length > 0 && length <= MAX_ANSWER_LENGTH;

  const mutation = useMutation({
    mutationFn: (sentDraft: AnswerDraft) =>
      createAnswer(
        postId,
        { body: cleanText(sentDraft.text) },
        { 'Idempotency-Key': sentDraft.idempotencyKey }
      ),
    onSuccess: (answer, sentDraft) => {
      clearSentText(sentDraft);
      addCachedAnswer(answer);
      invalidateAnswerCount(postId);
      playSuccessHaptic();
      showToast(t('answers.sent'));
      onSent();
    },
    onError: playErrorHaptic,
  });
  const canRetry =
    canSend &&
    hasErrorCode(mutation.error, 'timeout', 'offline', 'service_unavailable', 'internal_error');

  async function sendAnswer(): Promise<void> {
    if (draft && (await requireSignIn('answer'))) mutation.mutate(draft);
  }

  function changeText(newText: string): void {
    saveAnswerDraft(postId, newText);
    if (mutation.isError) mutation.reset();
  }

  return (
    <>
      <OfflineHint />
      {isOnline && (
        <ErrorBanner error={mutation.error} onRetry={canRetry ? sendAnswer : undefined} />
      )}
      {length >= COUNTER_THRESHOLD && <LengthCounter length={length} />}
      <VoiceComposer
        value={text}
        onChangeText={changeText}
        placeholder={placeholder}
        onSend={() => void sendAnswer()}
        isSending={mutation.isPending}
        isSendDisabled={!canSend}
      />
    </>
  );
}

function LengthCounter({ length }: { length: number }): ReactElement {
  const { t } = useTranslation();
  const isTooLong = length > MAX_ANSWER_LENGTH;
  const counter = `${length} / ${MAX_ANSWER_LENGTH}`;
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      color={isTooLong ? 'danger' : 'textSecondary'}
      align="right"
    >
      {isTooLong ? `${t('answers.tooLong')} · ${counter}` : counter}
    </Text>
  );
}
