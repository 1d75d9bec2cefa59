const WIDE_CHARACTER = /[\u3000-\ud7a3]/g;
/** The longest text, in Latin characters, that gets the largest font size. */
const FULL_SIZE_LENGTH = 36;
const LINE_HEIGHT_RATIO = 1.3;

/** Shrinks the font as `text` grows, so that it covers about the same area. */
export function fitFontSize(
  text: string,
  { min, max }: { min: number; max: number }
): { fontSize: number; lineHeight: number } {
  const length = text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_LENGTH / length));
  const fontSize = Math.round(Math.max(min, max * scale));
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}
