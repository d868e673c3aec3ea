import { getLocales, type Locale, useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { config } from '../config';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own script, so that a reader finds theirs whichever is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

const isLanguage = (code: unknown): code is Language => LANGUAGES.some((language) => language === code);

/** For someone who has not chosen: the first of the phone's languages that the app speaks. */
export function defaultLanguage(locales: Locale[] = getLocales()): Language {
  return [config.language, ...locales.map(({ languageCode }) => languageCode)].find(isLanguage) ?? 'en';
}

export const currentLanguage = () => i18next.language as Language;

/** The current language, for a component that must be drawn again when it changes. */
export const useLanguage = () => useTranslation().i18n.language as Language;

/** Keeps the whole app in the chosen language, or in the phone's while there is no choice. */
export function useChosenLanguage(chosen: Language | null): void {
  const locales = useLocales();
  const language = chosen ?? defaultLanguage(locales);
  useLayoutEffect(() => {
    void i18next.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}

/** A name that the department gives in English, and perhaps in Hindi too. */
export function inLanguage<English extends string | undefined>(
  english: English,
  hindi?: string | null,
): English | string {
  return (currentLanguage() === 'hi' && hindi) || english;
}
