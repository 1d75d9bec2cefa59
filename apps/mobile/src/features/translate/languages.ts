import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';

export interface LanguagePair {
  from: TranslationLanguage;
  to: TranslationLanguage;
}

interface NativeLabels {
  name: string;
  speak: string;
  finish: string;
}

/** Text for the person who speaks each language, whatever the UI language is. */
export const NATIVE_LABELS: Record<TranslationLanguage, NativeLabels> = {
  zh: { name: '中文', speak: '点一下，说中文', finish: '说完再点一下' },
  'zh-Hant': { name: '繁體', speak: '點一下，說中文', finish: '說完再點一下' },
  en: { name: 'English', speak: 'Tap to speak English', finish: 'Tap to finish' },
  es: { name: 'Español', speak: 'Toca y habla español', finish: 'Toca para terminar' },
  fr: { name: 'Français', speak: 'Touchez et parlez français', finish: 'Touchez pour finir' },
  it: { name: 'Italiano', speak: 'Tocca e parla italiano', finish: 'Tocca per finire' },
  pt: { name: 'Português', speak: 'Toque e fale português', finish: 'Toque para terminar' },
  de: { name: 'Deutsch', speak: 'Tippen und Deutsch sprechen', finish: 'Zum Beenden tippen' },
  ja: { name: '日本語', speak: 'タップして日本語で話す', finish: 'タップして終了' },
  ko: { name: '한국어', speak: '탭하고 한국어로 말하기', finish: '탭하여 끝내기' },
};

export function swapPair({ from, to }: LanguagePair): LanguagePair {
  return { from: to, to: from };
}

/** Sets one end of `pair`. Choosing the other end's language swaps the two. */
export function replaceLanguage(
  pair: LanguagePair,
  end: keyof LanguagePair,
  language: TranslationLanguage
): LanguagePair {
  const newPair = { ...pair, [end]: language };
  return newPair.from === newPair.to ? swapPair(pair) : newPair;
}

/** Replaces each end of `pair` that is not in `languages`, which holds at least two. */
export function restrictPair(pair: LanguagePair, languages: TranslationLanguage[]): LanguagePair {
  function selectLanguage(
    preferred: TranslationLanguage,
    excluded: TranslationLanguage
  ): TranslationLanguage {
    if (languages.includes(preferred)) return preferred;
    return languages.find((language) => language !== excluded) ?? preferred;
  }

  const from = selectLanguage(pair.from, pair.to);
  return { from, to: selectLanguage(pair.to, from) };
}
