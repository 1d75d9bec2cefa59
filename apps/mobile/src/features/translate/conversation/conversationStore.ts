import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { uploadClip } from '@/features/voice/clipUpload';

import type { LanguagePair } from '../languages';
import { isTranslated, type Side, type TranslationTurn, type Turn } from './turns';

interface Conversation {
  id: string;
  turns: Turn[];
}

const createConversation = (): Conversation => ({ id: randomUUID(), turns: [] });

/** The current visit's turns, in memory only. */
export const useConversationStore = create(createConversation);

function upsertTurn(newTurn: Turn): void {
  useConversationStore.setState(({ turns }) => ({
    turns: turns.some(({ id }) => id === newTurn.id)
      ? turns.map((turn) => (turn.id === newTurn.id ? newTurn : turn))
      : [...turns, newTurn],
  }));
}

function removeTurn(turnId: string): void {
  useConversationStore.setState(({ turns }) => ({
    turns: turns.filter(({ id }) => id !== turnId),
  }));
}

interface NewTurn extends LanguagePair {
  clipUri: string;
  side: Side;
  onTranslated: (turn: TranslationTurn) => void;
}

/** Adds the turn at once, so that turns stay in spoken order whichever is translated first. */
export function addTurn({ clipUri, side, from, to, onTranslated }: NewTurn): void {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  uploadClip({
    clipUri,
    from,
    to,
    onChange: (upload) => upsertTurn({ id, side, upload }),
    onEnd: (result) => {
      if (!result) {
        removeTurn(id);
        return;
      }
      const turn = {
        id,
        side,
        sourceLang: from,
        targetLang: to,
        sourceText: result.transcript,
        translatedText: result.translation,
        createdAt,
      };
      upsertTurn(turn);
      onTranslated(turn);
    },
  });
}

export function clearConversation(): void {
  for (const turn of useConversationStore.getState().turns) {
    if (!isTranslated(turn)) turn.upload.discard();
  }
  useConversationStore.setState(createConversation());
}
