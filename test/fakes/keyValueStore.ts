/** Device storage in a Map, which a test keeps across restarts. */
export function memoryStore(entries) {
  return {
    readAll: async () => structuredClone([...entries]),
    read: async (name) => structuredClone(entries.get(name)),
    write: async (name, value) => void entries.set(name, structuredClone(value)),
    remove: async (names) => names.forEach((name) => entries.delete(name)),
  };
}
