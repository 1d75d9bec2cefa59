import { useEffect, useRef, useState } from 'react';

import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { getLanguage } from '@/i18n';

import { type ClipUpload, uploadClip } from './clipUpload';
import { useIsMicrophoneDenied } from './microphonePermission';
import { type Recorder, useRecorder } from './useRecorder';

export interface Dictation {
  /** True while DictationStrip shows a recording, its upload or the denied microphone. */
  isActive: boolean;
  /** Checks connection, consent and permission by itself. */
  start: () => Promise<void>;
  cancel: () => void;
  recorder: Recorder;
  upload: ClipUpload | null;
}

interface DictationOptions {
  onTranscript: (transcript: string) => void;
  /** Defaults to the UI language. */
  language?: TranslationLanguage;
}

/** Always calls the `onTranscript` of the latest render. */
export function useDictation({ onTranscript, language }: DictationOptions): Dictation {
  const recorder = useRecorder();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const [upload, setUpload] = useState<ClipUpload | null>(null);
  const [isRequested, setIsRequested] = useState(false);

  const latestRef = useRef({ onTranscript, upload });
  useEffect(() => {
    latestRef.current = { onTranscript, upload };
  });
  useEffect(() => () => latestRef.current.upload?.discard(), []);

  function transcribeClip(clipUri: string): void {
    const spokenLanguage = language ?? getLanguage();
    uploadClip({
      clipUri,
      from: spokenLanguage,
      to: spokenLanguage,
      onChange: setUpload,
      onEnd: (result) => {
        setUpload(null);
        if (result) latestRef.current.onTranscript(result.transcript);
      },
    });
  }

  async function start(): Promise<void> {
    if (upload) return;
    setIsRequested(true);
    await recorder.start(transcribeClip);
  }

  function cancel(): void {
    setIsRequested(false);
    recorder.cancel();
    upload?.discard();
  }

  const isActive =
    recorder.status === 'recording' || upload !== null || (isRequested && isMicrophoneDenied);
  return { isActive, start, cancel, recorder, upload };
}
