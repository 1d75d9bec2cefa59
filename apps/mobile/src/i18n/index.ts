// Hermes has no Intl.PluralRules, and without it i18next selects wrong plural forms.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { UiLanguage } from '@/api/generated/endpoints.schemas';

import * as en from './locales/en';
import * as es from './locales/es';
import * as zh from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<UiLanguage, string> = {
  zh: '中文',
  en: 'English',
  es: 'Español',
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es }, zh: { translation: zh } },
  lng: getDeviceLanguage(),
  initAsync: false,
  // React renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

function isUiLanguage(code: string | null): code is UiLanguage {
  return code !== null && code in UiLanguage;
}

export function getDeviceLanguage(): UiLanguage {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isUiLanguage) ?? 'zh'
  );
}

/** The current UI language. A component that depends on it must also call `useTranslation`. */
export function getLanguage(): UiLanguage {
  return isUiLanguage(i18n.language) ? i18n.language : 'zh';
}
