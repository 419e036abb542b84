import 'intl-pluralrules';
import { buildTranslationResources, type LocaleStrings, parseLocale } from '@rondel/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { logError } from '@/utils/logError';
import * as features from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: LocaleStrings<typeof features> };
  }
}

/** Starts in the device's language; a signed-in user's own setting replaces it. */
export const i18n = createInstance().use(initReactI18next);

i18n
  .init({
    lng: parseLocale(Intl.DateTimeFormat().resolvedOptions().locale),
    resources: buildTranslationResources(features),
    interpolation: { escapeValue: false },
    initAsync: false,
  })
  .catch(logError);
