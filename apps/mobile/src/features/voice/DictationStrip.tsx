// PENDING: renders nothing unless dictation.isActive.
import type { Dictation } from './useDictation';

export function DictationStrip(_props: { dictation: Dictation }): null {
  return null;
}
