import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { Appearance, AppState } from 'react-native';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Toasts } from '@/components/ui/Toasts';
import { useFontsSettled } from '@/constants/fonts';
import { useSystemPartsAppearance } from '@/hooks/accounts/useAppearance';
import { useLanguageSettled } from '@/hooks/accounts/useLanguage';
import { useRevokeEndedSessions } from '@/hooks/auth/useSignOut';
import { useServices } from '@/hooks/client/useServices';
import { useBrowserKeyboard } from '@/hooks/ui/useBrowserKeyboard';
import { createQueryClient } from '@/services/client/queries';
import { setMediaCookie } from '@/services/media/mediaAccess';
import { useConnection, watchConnection } from '@/stores/connection';
import { watchInstallation } from '@/stores/installation';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();
watchInstallation();

useSessionStore.subscribe(({ session }) => setMediaCookie(session?.token));
onlineManager.setEventListener((setOnline) => useConnection.subscribe(({ online }) => setOnline(online)));
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

function useStoresRestored() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    const stores = [useSessionStore, usePreferences];
    void Promise.all(stores.map(async (store) => store.persist.rehydrate())).then(() => setRestored(true));
  }, []);
  return restored;
}

function watchAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function usePalette() {
  // In a browser, `useColorScheme` misses a change for good if it renders before the change is announced.
  const system = useSyncExternalStore(watchAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
  return usePreferences(({ appearance }) => (appearance === 'system' ? system : appearance));
}

/** What every screen stands on: fonts, stored state, the theme, and a watch on the network. */
export function Shell({ children }: { children: ReactNode }) {
  const { origin } = useServices();
  const palette = usePalette();
  const [signedOutQueries] = useState(createQueryClient);
  const restored = useStoresRestored();
  const ready = [useFontsSettled(), useLanguageSettled(restored)].every(Boolean);

  useSystemPartsAppearance();
  useBrowserKeyboard();
  useRevokeEndedSessions();
  useEffect(() => watchConnection(origin), [origin]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={signedOutQueries}>
      <ThemeScope palette={palette} className="flex-1">
        {children}
        <Toasts />
      </ThemeScope>
    </QueryClientProvider>
  );
}
