import { useEffect } from 'react';
import { Platform } from 'react-native';
import { keepFocus } from '@/lib/keyboard/keepFocus';
import { ignoreStrayEnter } from '@/lib/keyboard/strayEnter';

export function useBrowserKeyboard() {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    keepFocus(listening.signal);
    ignoreStrayEnter(listening.signal);
    return () => listening.abort();
  }, []);
}
