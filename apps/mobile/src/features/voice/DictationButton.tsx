// PENDING: a 44-point microphone; renders nothing while the microphone is denied.
import type { Dictation } from './useDictation';

export function DictationButton(_props: {
  dictation: Dictation;
  variant?: 'plain' | 'primary';
}): null {
  return null;
}
