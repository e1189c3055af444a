/** An in-memory backend with the part of AsyncStorage's interface that `createStore` uses. */
export function createMemoryBackend() {
  const items = new Map();
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

/** JSON values in `backend` under `prefix`. One key a value keeps browser tabs from colliding. */
export function createStore(backend, prefix) {
  const listKeys = async () => (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function getValues() {
    const entries = await backend.multiGet(await listKeys());
    return entries.filter(([, json]) => json !== null).map(([, json]) => JSON.parse(json));
  }

  return {
    getValues,
    get: async (key) => JSON.parse(await backend.getItem(prefix + key)),
    set: (key, value) => backend.setItem(prefix + key, JSON.stringify(value)),
    remove: (key) => backend.multiRemove([prefix + key]),
    clear: async () => backend.multiRemove(await listKeys()),
  };
}
