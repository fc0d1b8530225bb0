import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';

/** A small store that outlasts the app. The root layout restores it before the first screen. */
export function createPersistedStore<State extends object>(name: string, initial: State) {
  const key = `${DEVICE_FORMAT}/${name}`;
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  // A browser's tabs share the storage, so signing out in one must reach the others.
  if (process.env.EXPO_OS === 'web')
    window.addEventListener('storage', (change) => {
      if (change.key === key) void store.persist.rehydrate();
    });
  return store;
}
