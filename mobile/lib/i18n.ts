import './pluralRules';
import { createI18n } from '@pathlamp/locales/i18n';
import type { Language } from '@pathlamp/locales/languages';
import type { Translate } from '@pathlamp/locales/message';
import { useTranslation } from 'react-i18next';

export const i18n = createI18n();

/** For code outside components. Never call it while a module loads: the language may change later. */
export const t: Translate = i18n.t;

/** Renders a component again when the language changes. */
export const useT = (): Translate => useTranslation(undefined, { i18n }).t;

export const useLanguage = () => useTranslation(undefined, { i18n }).i18n.language as Language;

/** For what is written to someone else, in a language that has been fetched. */
export const translatorFor = (language: Language): Translate => i18n.getFixedT(language);

/** Gives a language the dates and numbers of the device's region, if it is spoken there. Takes tags such as en-US. */
export function followRegion(language: Language, deviceTags: string[]) {
  const regional = [...deviceTags.filter((tag) => tag.startsWith(`${language}-`)), ...deviceTags]
    .flatMap((tag) => /-([A-Z]{2}|\d{3})\b/.exec(tag)?.[0] ?? [])
    .map((region) => language + region)
    .find((locale) => new Intl.NumberFormat(locale).resolvedOptions().locale === locale);
  if (regional) i18n.addResource(language, 'translation', 'formats.locale', regional);
}
