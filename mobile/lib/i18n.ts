import './pluralRules';
import { createI18n } from '@pathlamp/locales/i18n';
import type { Translate } from '@pathlamp/locales/message';
import { useTranslation } from 'react-i18next';

export const i18n = createI18n();

/** For code outside components. Never call it while a module loads: the language may change later. */
export const t: Translate = i18n.t;

/** Renders a component again when the language changes. */
export const useT = (): Translate => useTranslation(undefined, { i18n }).t;

export const useLanguage = () => useTranslation(undefined, { i18n }).i18n.language;
