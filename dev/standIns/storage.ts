/** Where stand-ins keep what a phone would keep on disk: IndexedDB in the preview, memory in tests. */
export interface StandInStorage {
  readValue<TValue>(key: string): Promise<TValue | undefined>;
  writeValue(key: string, value: unknown): Promise<void>;
  deleteValue(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export function createMemoryStorage(): StandInStorage {
  const values = new Map<string, unknown>();
  return {
    readValue: async <TValue>(key: string) => values.get(key) as TValue | undefined,
    writeValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
  };
}
