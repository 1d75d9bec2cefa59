// PENDING
export interface Dictation {
  /** True from the start of recording until the transcript arrives or the user cancels. */
  isActive: boolean;
  /** Checks connection, consent and permission by itself. */
  start: () => Promise<void>;
  cancel: () => void;
}

/** Always calls the `onTranscript` of the latest render. */
export function useDictation(_options: { onTranscript: (transcript: string) => void }): Dictation {
  return { isActive: false, start: async () => {}, cancel: () => {} };
}
