import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { UPLOAD_TIMEOUT_MS } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { translateText } from '@/api/generated/endpoints';
import type { TextInputRequest } from '@/api/generated/endpoints.schemas';
import { requireModelConsent } from '@/features/consent/consentStore';
import { stopPlayback, type Utterance } from '@/features/voice/audioSession';
import { cleanText, countCharacters } from '@/i18n/text';

import { type LanguagePair, swapPair } from '../languages';
import { usePrefillStore } from '../openTranslation';
import { setLanguagePair, useLanguagePair, useOfferedLanguages } from '../useLanguagePair';

export const MAX_TEXT_LENGTH = 2500;

export interface TextTranslationState {
  text: string;
  pair: LanguagePair;
  canSubmit: boolean;
  /** When the running request started, in epoch milliseconds. Null without one. */
  pendingSince: number | null;
  result: Utterance | null;
  error: unknown;
  changeText: (text: string) => void;
  changePair: (pair: LanguagePair) => void;
  swapLanguages: () => void;
  submitText: () => void;
}

/** The state of text mode. A result never outlasts the text and the languages that it is for. */
export function useTextTranslation(): TextTranslationState {
  const isOnline = useIsOnline();
  const pair = useLanguagePair(useOfferedLanguages());
  const [text, setText] = useState(() => usePrefillStore.getState().prefill?.text ?? '');
  const mutation = useMutation({
    // A long text can take a model longer than REQUEST_TIMEOUT_MS.
    mutationFn: (input: TextInputRequest) => translateText(input, { timeout: UPLOAD_TIMEOUT_MS }),
  });

  const characterCount = countCharacters(cleanText(text));
  const canSubmit = isOnline && characterCount > 0 && characterCount <= MAX_TEXT_LENGTH;

  async function requestTranslation(requestedPair: LanguagePair): Promise<void> {
    if (!canSubmit) return;
    Keyboard.dismiss();
    if (await requireModelConsent()) mutation.mutate({ text: cleanText(text), ...requestedPair });
  }

  function clearResult(): void {
    stopPlayback();
    if (!mutation.isIdle) mutation.reset();
  }

  function changeText(newText: string): void {
    clearResult();
    setText(newText);
  }

  function changePair(newPair: LanguagePair): void {
    clearResult();
    setLanguagePair(newPair);
    if (!mutation.isIdle) void requestTranslation(newPair);
  }

  function swapLanguages(): void {
    changeText(mutation.data?.text ?? text);
    setLanguagePair(swapPair(pair));
  }

  const translatePrefill = useEffectEvent(() => void requestTranslation(pair));
  useEffect(() => translatePrefill(), []);

  return {
    text,
    pair,
    canSubmit,
    pendingSince: mutation.isPending ? mutation.submittedAt : null,
    result: mutation.isSuccess
      ? { text: mutation.data.text, language: mutation.variables.to }
      : null,
    // Offline, OfflineNotice explains the failure.
    error: isOnline ? mutation.error : null,
    changeText,
    changePair,
    swapLanguages,
    submitText: () => void requestTranslation(pair),
  };
}
