import type { PaletteName } from '@/constants/theme';
import { createPersistedStore } from './persisted';

interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** The church that each account on this device last chose. */
  churchByUser: Record<string, string>;
  /** Null follows the app's appearance. */
  readingPage: PaletteName | null;
  readingScale: number;
  playbackRate: number;
  wifiOnly: boolean;
  installOffered: boolean;
}

export const usePreferences = createPersistedStore<Preferences>('preferences', {
  appearance: 'system',
  churchByUser: {},
  readingPage: null,
  readingScale: 1,
  playbackRate: 1,
  wifiOnly: true,
  installOffered: false,
});

export function setPreferences(change: Partial<Preferences>) {
  usePreferences.setState(change);
}
