import type { Locale } from '../records/people.ts';

/** The BCP 47 tag with which `Intl` formats each language. */
export const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', fr: 'fr-FR' };

export function parseLocale(languageTag: string): Locale {
  return languageTag.startsWith('fr') ? 'fr' : 'en';
}

/** The strings of each feature, in every language. */
type FeatureStrings = Record<string, Record<Locale, object>>;

export type LocaleStrings<Features extends FeatureStrings> = {
  [Name in keyof Features]: Features[Name]['en'];
};

/** Regroups `features` by language, as i18next's `resources` option takes them. */
export function buildTranslationResources(
  features: FeatureStrings,
): Record<Locale, { translation: object }> {
  const pickStrings = (locale: Locale): object =>
    Object.fromEntries(Object.entries(features).map(([name, strings]) => [name, strings[locale]]));
  return { en: { translation: pickStrings('en') }, fr: { translation: pickStrings('fr') } };
}
