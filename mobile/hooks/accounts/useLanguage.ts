import { chooseLanguage } from '@pathlamp/locales/chooseLanguage';
import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@pathlamp/locales/languages';
import { loadLanguage } from '@pathlamp/locales/loadLanguage';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { followRegion, i18n } from '@/lib/i18n';
import { loadCode } from '@/services/code/loadCode';
import { useConnection } from '@/stores/connection';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

const deviceTags = () => getLocales().map(({ languageTag }) => languageTag);

export const deviceLanguage = () => chooseLanguage(deviceTags(), LANGUAGES) ?? DEFAULT_LANGUAGE;

export async function fetchLanguage(language: Language) {
  await loadCode(() => loadLanguage(i18n, language));
  followRegion(language, deviceTags());
}

export function setOwnLanguage(language: Language) {
  setPreferences({
    language,
    unsentLanguage: { language, userId: useSessionStore.getState().session?.user.id },
  });
}

export const useWantedLanguage = () => usePreferences(({ language }) => language) ?? deviceLanguage();

function tellBrowser(language: string) {
  document.documentElement.lang = language;
  document
    .querySelector('link[rel=manifest]')
    ?.setAttribute('href', `/manifest.webmanifest?lang=${language}`);
}

/**
 * Fetches the wording of the language in use, and of no other, once the stored choice is `known`.
 * If it can't be had, the app stays in the one that it has until the connection is back.
 */
export function useLanguageSettled(known: boolean) {
  const language = useWantedLanguage();
  const online = useConnection((connection) => connection.online);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!known) return;
    let wanted = true;
    async function apply() {
      if (wanted && language !== i18n.language) await i18n.changeLanguage(language);
      if (Platform.OS === 'web') tellBrowser(i18n.language);
    }
    const settle = () => wanted && setSettled(true);
    fetchLanguage(language).then(apply).then(settle, settle);
    return () => void (wanted = false);
  }, [known, language, online]);
  return settled;
}
