import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEVICE_FORMAT } from '@/constants/deviceFormat';

/** JSON values under one prefix, one key each: no write has to read first, and no entry grows large. */
export interface KeyValueStore<Value> {
  readAll(): Promise<[name: string, value: Value][]>;
  read(name: string): Promise<Value | undefined>;
  write(name: string, value: Value): Promise<void>;
  remove(names: string[]): Promise<void>;
}

/** Each account has its own stores. */
export function openKeyValueStore<Value>(userId: string, storage: string): KeyValueStore<Value> {
  const prefix = `${DEVICE_FORMAT}/${userId}/${storage}/`;
  return {
    async readAll() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return entries.flatMap(([key, json]): [string, Value][] =>
        json ? [[key.slice(prefix.length), JSON.parse(json) as Value]] : [],
      );
    },
    async read(name) {
      const json = await AsyncStorage.getItem(prefix + name);
      return json ? (JSON.parse(json) as Value) : undefined;
    },
    write: (name, value) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    async remove(names) {
      if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => prefix + name));
    },
  };
}
