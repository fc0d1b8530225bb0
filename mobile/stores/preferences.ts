import type { Reminder } from '@pathlamp/domain/reminders';
import type { Language } from '@pathlamp/locales/languages';
import type { PaletteName } from '@/constants/theme';
import { createPersistedStore } from './persisted';

interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** Null follows the device. */
  language: Language | null;
  /** A choice that the server has yet to hear of. One made at Sign-in is for whoever signs in next. */
  unsentLanguage: { language: Language; userId?: string } | null;
  /** The church that each account on this device last chose. */
  churchByUser: Record<string, string>;
  reminderByUser: Record<string, Reminder | null>;
  /** The accounts that Home no longer asks to confirm their email. */
  declinedToVerify: string[];
  /** The churches whose Lead tab no longer shows its first steps. */
  firstStepsHidden: string[];
  /** Null follows the app's appearance. */
  readingPage: PaletteName | null;
  readingScale: number;
  playbackRate: number;
  wifiOnly: boolean;
  installOffered: boolean;
}

export const usePreferences = createPersistedStore<Preferences>('preferences', {
  appearance: 'system',
  language: null,
  unsentLanguage: null,
  churchByUser: {},
  reminderByUser: {},
  declinedToVerify: [],
  firstStepsHidden: [],
  readingPage: null,
  readingScale: 1,
  playbackRate: 1,
  wifiOnly: true,
  installOffered: false,
});

export function setPreferences(change: Partial<Preferences>) {
  usePreferences.setState(change);
}
