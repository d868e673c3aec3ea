import type { Say, SentenceKey } from '@employee-records/core';
import i18next, { t } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** A new language is a file with the keys of `en.ts`, listed here and named by `language` in the app config. */
const resources = { en: { translation: en } };

export function startStrings(language: string): void {
  void i18next.use(initReactI18next).init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
}

const fixedSentences = new Map<SentenceKey, string>();

/** Lets the shared rules speak the app's language. Every date asks for the months, so those are looked up once. */
export const say: Say = (key, values) => {
  if (values) return t(`rules.${key}`, { replace: values });
  const sentence = fixedSentences.get(key) ?? t(`rules.${key}`);
  fixedSentences.set(key, sentence);
  return sentence;
};
