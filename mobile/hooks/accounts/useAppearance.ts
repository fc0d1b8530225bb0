import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { usePreferences } from '@/stores/preferences';

/** Makes what a phone draws itself, such as its keyboard, pickers and share sheet, follow the chosen appearance. */
export function useSystemPartsAppearance() {
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
}
