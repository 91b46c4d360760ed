/**
 * Fake of both `keyValueStore` and `secureStore`. `entries` is the backing Map (or any object with
 * `get`, `set` and `delete`); tests read and edit it directly, which bypasses `disk`.
 */
export function createFakeKeyValueStore({ disk, storeName, entries = new Map() }) {
  return {
    entries,
    async getItem(key) {
      const [value] = await disk.read(storeName, () => [entries.get(key)]);
      return value ?? null;
    },
    async setItem(key, value) {
      await disk.write(storeName, value, () => entries.set(key, value));
    },
    async removeItem(key) {
      await disk.write(storeName, '', () => entries.delete(key));
    },
  };
}
