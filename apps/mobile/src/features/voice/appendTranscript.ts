// Whitespace, and Chinese and Japanese with their punctuation, which take no space.
const UNSPACED_CHARACTER = /[\s\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

export function appendTranscript(text: string, transcript: string): string {
  const boundary = text.slice(-1) + transcript.slice(0, 1);
  const separator = text === '' || UNSPACED_CHARACTER.test(boundary) ? '' : ' ';
  return text + separator + transcript;
}
