import * as ExpoSpeech from 'expo-speech';

import { speech } from '@/services/speech';

test.each([
  ['a regional voice', [{ language: 'en-US' }, { language: 'zh-CN' }], true],
  ['only other languages', [{ language: 'en-US' }], false],
  ['an engine that lists no voices', [], true],
])('hasVoice for Chinese with %s', async (_name, voices, expected) => {
  jest.spyOn(ExpoSpeech, 'getAvailableVoicesAsync').mockResolvedValue(voices);

  expect(await speech.hasVoice('zh')).toBe(expected);
});

test.each(['Take two tablets. ', '每次两片。'])(
  'a long repetition of %j is spoken whole, in chunks that Android accepts',
  async (sentence) => {
    const speak = jest.spyOn(ExpoSpeech, 'speak').mockClear();
    speak.mockImplementation((_text, { onDone }) => onDone());
    const text = sentence.repeat(1000);

    await speech.speakText(text, 'en');

    const chunks = speak.mock.calls.map(([chunk]) => chunk);
    expect(chunks.join('')).toBe(text);
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(4000);
  }
);
