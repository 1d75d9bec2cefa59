import type { Speech } from '@/services/speech';

// Without an installed voice, expo-speech's web module waits for one forever.
export const speech: Speech = {
  hasVoice: async () => true,
  speakText: (text, lang) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      speechSynthesis.speak(Object.assign(utterance, { lang, onend: resolve, onerror: resolve }));
    }),
  stopSpeaking: async () => speechSynthesis.cancel(),
};
