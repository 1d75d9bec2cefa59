import * as z from 'zod';

import { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import type { Utterance } from '@/features/voice/audioSession';
import type { ClipUpload } from '@/features/voice/clipUpload';
import type { ColorName } from '@/theme';

import { type LanguagePair, swapPair } from '../languages';

export const turnSchema = z.object({
  id: z.string(),
  side: z.enum(['a', 'b']),
  sourceLang: z.enum(TranslationLanguage),
  targetLang: z.enum(TranslationLanguage),
  sourceText: z.string(),
  translatedText: z.string(),
  createdAt: z.string(),
});

export type TranslationTurn = z.infer<typeof turnSchema>;
export type Side = TranslationTurn['side'];

/** A turn whose clip is being translated, or waits for Retry. */
export interface PendingTurn extends Pick<TranslationTurn, 'id' | 'side'> {
  upload: ClipUpload;
}

export type Turn = TranslationTurn | PendingTurn;

export const COLORS_BY_SIDE = {
  a: { text: 'accent', soft: 'accentSoft', button: 'primary' },
  b: { text: 'translate', soft: 'translateSoft', button: 'translatePrimary' },
} satisfies Record<Side, Record<string, ColorName>>;

export function isTranslated(turn: Turn): turn is TranslationTurn {
  return 'translatedText' in turn;
}

/** Side A speaks `pair.from`, and side B speaks `pair.to`. */
export function getSidePair(pair: LanguagePair, side: Side): LanguagePair {
  return side === 'a' ? pair : swapPair(pair);
}

export function getUtterance(turn: TranslationTurn): Utterance {
  return { text: turn.translatedText, language: turn.targetLang };
}
