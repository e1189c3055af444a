import * as indexedDb from "idb-keyval";

const blobsByKey = new Map();
const memoryBackend = {
  get: async (key) => blobsByKey.get(key),
  set: async (key, blob) => blobsByKey.set(key, blob),
  keys: async () => [...blobsByKey.keys()],
  delMany: async (keys) => keys.forEach((key) => blobsByKey.delete(key)),
};

export function getFileStore(name, { userId, keepSignedIn }) {
  const backend = keepSignedIn ? indexedDb : memoryBackend;
  const prefix = `${name}:${userId}:`;

  return {
    async save({ blob, uri: _uri, ...file }) {
      if (blob) await backend.set(prefix + file.id, blob);
      return file;
    },
    load: async (file) => ({ ...file, blob: await backend.get(prefix + file.id) }),
    remove: (file) => backend.delMany([prefix + file.id]),
    clear: async () =>
      backend.delMany((await backend.keys()).filter((key) => key.startsWith(prefix))),
  };
}
