// PENDING
export function appendTranscript(text: string, transcript: string): string {
  return text + transcript;
}
