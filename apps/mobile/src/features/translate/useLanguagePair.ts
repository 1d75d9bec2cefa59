import { useQuery } from '@tanstack/react-query';

import { listTranslationLanguages } from '@/api/generated/endpoints';
import { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { queryKeys } from '@/api/queryKeys';
import { useOptionalCity } from '@/features/cities/useCity';
import { usePreferencesStore } from '@/features/preferences/preferencesStore';

import { type LanguagePair, restrictPair } from './languages';
import { usePrefillStore } from './openTranslation';
import { useTranslatePreferences } from './translatePreferences';

const ALL_LANGUAGES = Object.values(TranslationLanguage);
const COUNTRY_CODES_BY_LANGUAGE: Partial<Record<TranslationLanguage, string[]>> = {
  es: ['AR', 'BO', 'CL', 'CO', 'CR', 'DO', 'EC', 'ES', 'GT', 'MX', 'PA', 'PE', 'PY', 'UY', 'VE'],
  fr: ['BE', 'FR'],
  it: ['IT'],
  pt: ['AO', 'BR', 'PT'],
  de: ['AT', 'CH', 'DE'],
  ja: ['JP'],
  ko: ['KR'],
};

/** The server's languages. Until it has answered, every supported one. */
export function useOfferedLanguages(): TranslationLanguage[] {
  const { data } = useQuery({
    queryKey: queryKeys.translationLanguages,
    queryFn: ({ signal }) => listTranslationLanguages({ signal }),
  });
  return data?.languages ?? ALL_LANGUAGES;
}

/** Chinese to the language of the user's country, or the UI language to Chinese. */
function useDefaultPair(): LanguagePair {
  const uiLanguage = usePreferencesStore(({ language }) => language);
  const countryCode = useOptionalCity()?.countryCode ?? '';
  if (uiLanguage !== 'zh') return { from: uiLanguage, to: 'zh' };
  const localLanguage = ALL_LANGUAGES.find((language) =>
    COUNTRY_CODES_BY_LANGUAGE[language]?.includes(countryCode)
  );
  return { from: 'zh', to: localLanguage ?? 'en' };
}

/** The current pair, within `languages`. */
export function useLanguagePair(languages: TranslationLanguage[]): LanguagePair {
  const prefilledPair = usePrefillStore(({ prefill }) => prefill?.pair);
  const rememberedPair = useTranslatePreferences(({ pair }) => pair);
  const defaultPair = useDefaultPair();
  return restrictPair(prefilledPair ?? rememberedPair ?? defaultPair, languages);
}

export function setLanguagePair(pair: LanguagePair): void {
  const { prefill } = usePrefillStore.getState();
  if (prefill) usePrefillStore.setState({ prefill: { ...prefill, pair } });
  else useTranslatePreferences.setState({ pair });
}
