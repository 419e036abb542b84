import { LOCALES } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '@/i18n/i18n';

/** Translates the current screen without changing the user's profile. An open sheet keeps its language. */
export function LanguageSelect(): ReactNode {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return (
    <label className="toolbar-row">
      Language
      <select value={language} onChange={event => i18n.changeLanguage(event.target.value)}>
        {LOCALES.map(locale => (
          <option key={locale}>{locale}</option>
        ))}
      </select>
    </label>
  );
}
