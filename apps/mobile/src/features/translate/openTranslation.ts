// PENDING
/** Opens text mode with `text`, translating into the UI language. */
export function openTranslation(_text: string): void {}
