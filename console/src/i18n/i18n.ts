import {
  buildTranslationResources,
  type Locale,
  type LocaleStrings,
  parseLocale,
} from '@rondel/domain';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as features from './strings';

const LOCALE_STORAGE_KEY = 'locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: LocaleStrings<typeof features> };
  }
}

export async function changeLocale(locale: Locale): Promise<void> {
  localStorage.setItem(LOCALE_STORAGE_KEY, locale);
  await i18next.changeLanguage(locale);
}

i18next.on('languageChanged', language => document.documentElement.setAttribute('lang', language));

void i18next.use(initReactI18next).init({
  lng: parseLocale(localStorage.getItem(LOCALE_STORAGE_KEY) ?? navigator.language),
  resources: buildTranslationResources(features),
  interpolation: { escapeValue: false },
  initAsync: false,
});
