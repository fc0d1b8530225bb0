const MEGABYTE = 1024 * 1024;
const entries = new Map();

const sizeOf = ([key, value]) => Buffer.byteLength(key + value);

function read(key) {
  const value = entries.get(key) ?? null;
  if (value && sizeOf([key, value]) > 2 * MEGABYTE) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

export function storedBytes() {
  return [...entries].reduce((sum, entry) => sum + sizeOf(entry), 0);
}

/** AsyncStorage as Android has it: full at 6 MB, and unable to read back an entry over 2 MB. */
export default {
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  getAllKeys: async () => [...entries.keys()],
  async setItem(key, value) {
    const replaced = entries.has(key) ? sizeOf([key, entries.get(key)]) : 0;
    if (storedBytes() - replaced + sizeOf([key, value]) > 6 * MEGABYTE) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    entries.set(key, value);
  },
  removeItem: async (key) => void entries.delete(key),
  multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  clear: async () => entries.clear(),
};
