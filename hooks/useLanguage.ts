import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type LanguagePreference, useLanguageStore } from '@/context/languageStore';
import { getLanguage, i18n } from '@/services/i18n';
import type { Language } from '@/types/i18n';

/** The language on screen, for the formatters in `utils/`. */
export function useLanguage(): Language {
  // Subscribes the component to language changes.
  useTranslation();
  return getLanguage();
}

export function useLanguagePreference() {
  const preference = useLanguageStore((state) => state.preference);
  const setPreference = (value: LanguagePreference) =>
    useLanguageStore.setState({ preference: value });
  return { preference, setPreference };
}

/** Keeps i18next on the chosen language, or on the first supported one of the device. */
export function useLanguageSync(): void {
  const { preference } = useLanguagePreference();
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'tr' || code === 'en');
  const language = preference === 'device' ? (deviceLanguage ?? 'en') : preference;

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
