/** Counts code points, as the server does. `length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
