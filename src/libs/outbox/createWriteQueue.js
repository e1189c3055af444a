const FORMAT_VERSION = 1;

const compareWrites = (first, second) =>
  first.sequence - second.sequence || first.id.localeCompare(second.id);

/** The persisted writes and their files, mirrored in memory. Calls `onChange()` on each change. */
export function createWriteQueue({ store, fileStore, onChange }) {
  let writesById = new Map();
  let lastOperation = Promise.resolve();

  /** Makes calls run in turn, so that a slow file copy cannot reorder two writes. */
  function serializeCalls(operation) {
    return (...parameters) => {
      const runOperation = () => operation(...parameters);
      lastOperation = lastOperation.then(runOperation, runOperation);
      return lastOperation;
    };
  }

  const getWrites = () => [...writesById.values()].sort(compareWrites);

  async function saveWrite(write) {
    await store.set(write.id, write);
    writesById.set(write.id, write);
    onChange();
    return write;
  }

  async function removeUnusedFiles(files) {
    const usedIds = new Set(getWrites().flatMap((write) => write.files.map((file) => file.id)));
    await Promise.all(files.filter((file) => !usedIds.has(file.id)).map(fileStore.remove));
  }

  async function addWrite({ files = [], ...fields }) {
    try {
      return await saveWrite({
        ...fields,
        formatVersion: FORMAT_VERSION,
        // A counter, because the device's clock can jump.
        sequence: (getWrites().at(-1)?.sequence ?? 0) + 1,
        queuedAt: new Date().toISOString(),
        files: await Promise.all(files.map(fileStore.save)),
        uploadedFileIds: [],
        state: "pending",
        error: null,
      });
    } catch (error) {
      await removeUnusedFiles(files);
      throw error;
    }
  }

  async function updateWrite(id, changes) {
    // Reading the store keeps a write that another tab has removed from coming back.
    const write = await store.get(id);
    if (write) await saveWrite({ ...write, ...changes });
  }

  async function removeWrite(id) {
    const files = writesById.get(id)?.files ?? [];
    await store.remove(id);
    writesById.delete(id);
    onChange();
    await removeUnusedFiles(files);
  }

  /** Reads the store again, and returns the writes that another tab has removed from it. */
  async function reloadWrites() {
    const previousWrites = getWrites();
    const writes = (await store.getValues()).sort(compareWrites);
    if (JSON.stringify(writes) === JSON.stringify(previousWrites)) return [];
    writesById = new Map(writes.map((write) => [write.id, write]));
    onChange();
    return previousWrites.filter((write) => !writesById.has(write.id));
  }

  return {
    getWrites,
    add: serializeCalls(addWrite),
    update: serializeCalls(updateWrite),
    remove: serializeCalls(removeWrite),
    reload: serializeCalls(reloadWrites),
  };
}
