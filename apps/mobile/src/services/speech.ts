import * as ExpoSpeech from 'expo-speech';

/** `languageCode` is ISO 639-1: given a region too, Android speaks the device's language. */
export interface Speech {
  hasVoice: (languageCode: string) => Promise<boolean>;
  /** Resolves when playback ends or is stopped. */
  speakText: (text: string, languageCode: string) => Promise<unknown>;
  stopSpeaking: () => Promise<void>;
}

// Android refuses an utterance of more than 4,000 characters. A chunk ends at a space if it can.
const CHUNK_PATTERN = /[\s\S]{1,3900}(?:\s|$)|\S{1,3900}/g;

function speakChunk(chunk: string, language: string): Promise<void> {
  return new Promise((resolve, reject) => {
    ExpoSpeech.speak(chunk, { language, onDone: resolve, onStopped: resolve, onError: reject });
  });
}

export const speech: Speech = {
  hasVoice: async (languageCode) => {
    // An Android engine can speak without listing its voices.
    const voices = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
    return voices.length === 0 || voices.some(({ language }) => language.startsWith(languageCode));
  },
  speakText: (text, languageCode) =>
    Promise.all((text.match(CHUNK_PATTERN) ?? []).map((chunk) => speakChunk(chunk, languageCode))),
  stopSpeaking: () => ExpoSpeech.stop(),
};
