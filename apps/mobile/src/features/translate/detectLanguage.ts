import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';

const LATIN_WORD = /[a-zß-ÿ]+/g;
const HAN_CHARACTER = /[\u3400-\u9fff]/g;
const KANA_CHARACTER = /[\u3041-\u30fa]/g;
const HANGUL_CHARACTER = /[\uac00-\ud7a3]/g;

const FREQUENT_WORDS: [TranslationLanguage, string][] = [
  ['en', 'the and for with is are to of in on my you near'],
  ['es', 'el la los las de del en y con para por una se que es busco vendo alquilo habitación'],
  ['fr', 'le la les de des du et avec pour une est je dans à cherche chambre'],
  ['it', 'il la di e con per una che è sono della cerco affitto camera'],
  ['pt', 'o os de do da em e com para uma que não é procuro quarto'],
  ['de', 'der die das und mit für ein eine ist ich zu suche zimmer'],
];

function detectLatinLanguage(words: string[]): TranslationLanguage {
  let best = { language: 'en' as TranslationLanguage, matchCount: 0 };
  for (const [language, wordList] of FREQUENT_WORDS) {
    const frequentWords = new Set(wordList.split(' '));
    const matchCount = words.filter((word) => frequentWords.has(word)).length;
    if (matchCount > best.matchCount) best = { language, matchCount };
  }
  return best.language;
}

/** Guesses the main language of `text`, to preselect it. Either Chinese script gives `zh`. */
export function detectLanguage(text: string): TranslationLanguage {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const words = text.toLowerCase().match(LATIN_WORD) ?? [];
  const hanCount = countMatches(HAN_CHARACTER);
  const kanaCount = countMatches(KANA_CHARACTER);

  if (countMatches(HANGUL_CHARACTER) > words.length + hanCount) return 'ko';
  if (words.length > hanCount + kanaCount) return detectLatinLanguage(words);
  // Chinese listings borrow an occasional の.
  return kanaCount > hanCount / 4 ? 'ja' : 'zh';
}
