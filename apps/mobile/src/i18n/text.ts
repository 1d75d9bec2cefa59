/** Counts code points, as the server does. `length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the text as it is sent. Pasted text can hold an invisible NUL, which the API refuses. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}
