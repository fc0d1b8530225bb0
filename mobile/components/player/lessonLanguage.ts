import { DEFAULT_LANGUAGE } from '@pathlamp/locales/languages';
import { createContext } from 'react';

/** The language that the open lesson is written in, which may not be the app's. */
export const LessonLanguage = createContext<string>(DEFAULT_LANGUAGE);
