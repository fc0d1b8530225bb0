import { chooseLanguage } from '@pathlamp/locales/chooseLanguage';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@pathlamp/locales/i18n';
import { loadLanguage } from '@pathlamp/locales/loadLanguage';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { i18n } from '@/lib/i18n';

function deviceLanguage() {
  const codes = getLocales().flatMap(({ languageCode }) => languageCode ?? []);
  return chooseLanguage(codes, LANGUAGES) ?? DEFAULT_LANGUAGE;
}

/** Fetches the wording of the language in use, and of no other. If it can't be had, the app opens in the default. */
export function useLanguageSettled() {
  const [language] = useState(deviceLanguage);
  const [settled, setSettled] = useState(language === i18n.language);
  useEffect(() => {
    if (language === i18n.language) return;
    const settle = () => setSettled(true);
    loadLanguage(i18n, language)
      .then(() => i18n.changeLanguage(language))
      .then(settle, settle);
  }, [language]);
  return settled;
}
