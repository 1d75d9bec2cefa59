import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { playUtterance } from '@/features/voice/audioSession';
import { type Recorder, useRecorder } from '@/features/voice/useRecorder';

import type { LanguagePair } from '../languages';
import { useTranslatePreferences } from '../translatePreferences';
import { useLanguagePair, useOfferedLanguages } from '../useLanguagePair';
import { addTurn } from './conversationStore';
import { getSidePair, getUtterance, type Side, type TranslationTurn } from './turns';

export interface TurnRecorder {
  recorder: Recorder;
  pair: LanguagePair;
  recordingSide: Side | null;
  startTurn: (side: Side) => void;
}

export function useTurnRecorder(): TurnRecorder {
  const recorder = useRecorder();
  const pair = useLanguagePair(useOfferedLanguages());
  const [lastSide, setLastSide] = useState<Side>('a');

  const isFocused = useIsFocused();
  const isVisibleRef = useRef(false);
  useEffect(() => {
    isVisibleRef.current = isFocused;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isFocused]);

  function speakTurn(turn: TranslationTurn): void {
    const { isAutoSpeakEnabled } = useTranslatePreferences.getState();
    if (isAutoSpeakEnabled && isVisibleRef.current) void playUtterance(getUtterance(turn));
  }

  function startTurn(side: Side): void {
    if (recorder.status !== 'idle') return;
    setLastSide(side);
    void recorder.start((clipUri) =>
      addTurn({ clipUri, side, ...getSidePair(pair, side), onTranslated: speakTurn })
    );
  }

  const recordingSide = recorder.status === 'recording' ? lastSide : null;
  return { recorder, pair, recordingSide, startTurn };
}
