import type { Say } from '@employee-records/core';
import i18next, { t } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { hi } from './hi';
import { defaultLanguage, type Language, LANGUAGES } from './language';
import './plurals';
import type { Keys } from './translation';

/** The English of each namespace. Pages that load later add theirs by declaration merging. */
export interface Namespaces {
  translation: typeof en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Keys<Namespaces>;
  }
}

export function startStrings(language: Language = defaultLanguage()): void {
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: en }, hi: { translation: hi } },
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
}

/** For pages that load later, whose words the others should not have to download. */
export function addStrings(namespace: keyof Namespaces, strings: Record<Language, object>): void {
  for (const language of LANGUAGES) i18next.addResourceBundle(language, namespace, strings[language]);
}

/** Lets the shared rules speak the app's language. */
export const say: Say = (key, values) =>
  t(`rules.${key}`, { count: values?.count as number, replace: values });
