import type { KeyValueStorage } from "@/lib/adapters/types";

/**
 * The part of `storage` that belongs to one user. Writes are dropped once `isWritable` is false,
 * so that work still in flight cannot restore the data of an ended session.
 */
export function createAccountStorage(
  storage: KeyValueStorage,
  userId: string,
  isWritable = () => true,
): KeyValueStorage {
  const prefix = `account.${userId}.`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  const runWrite = async (write: () => Promise<void>): Promise<void> => (isWritable() ? write() : undefined);

  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    getAllKeys: async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(addPrefix))).map(([key, value]) => [removePrefix(key), value]),
    setItem: (key, value) => runWrite(() => storage.setItem(addPrefix(key), value)),
    removeItem: (key) => runWrite(() => storage.removeItem(addPrefix(key))),
    // AsyncStorage rejects an empty list.
    multiSet: async (entries) => {
      if (entries.length > 0)
        await runWrite(() => storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])));
    },
    multiRemove: async (keys) => {
      if (keys.length > 0) await runWrite(() => storage.multiRemove(keys.map(addPrefix)));
    },
  };
}
