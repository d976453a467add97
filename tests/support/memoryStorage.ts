/** An AsyncStorage of its own for each simulated phone. */
export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key): [string, string | null] => [key, entries.get(key) ?? null]),
    multiSet: async (pairs: readonly (readonly [string, string])[]) =>
      pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => entries.delete(key)),
  };
}
