import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEVICE_FORMAT } from '@/services/deviceStore';

/** A small store that outlasts the app. The root layout restores it before the first screen. */
export function createPersistedStore<State extends object>(name: string, initial: State) {
  return create<State>()(
    persist(() => initial, {
      name: `${DEVICE_FORMAT}/${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
