import AsyncStorage from '@react-native-async-storage/async-storage';

/** Leads every key and folder, so that a later release can tell this one's data from its own. */
export const DEVICE_FORMAT = 'pathlamp-v1';

/** JSON values under one prefix, one key each: no write has to read first, and no entry grows large. */
export interface Shelf<Value> {
  readAll(): Promise<[name: string, value: Value][]>;
  read(name: string): Promise<Value | undefined>;
  write(name: string, value: Value): Promise<void>;
  remove(names: string[]): Promise<void>;
}

/** Each account has its own shelves. */
export function openShelf<Value>(userId: string, shelf: string): Shelf<Value> {
  const prefix = `${DEVICE_FORMAT}/${userId}/${shelf}/`;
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
