import { Directory, File, Paths } from "expo-file-system";
import { setExtension } from "../../../common/mediaTypes";

/**
 * Keeps local files of a session's user under `name` until they are removed, since the system may
 * delete a picker's copy at any time. `save` returns the JSON description that `load` accepts.
 */
export function getFileStore(name, { userId, keepSignedIn }) {
  const directory = new Directory(keepSignedIn ? Paths.document : Paths.cache, name, userId);
  // Resolved on each use, because iOS moves the app's container with every update. Its video
  // decoder needs the extension.
  const getStoredFile = (file) => new File(directory, setExtension(file.id, file.mimeType));

  return {
    async save({ uri, ...file }) {
      const storedFile = getStoredFile(file);
      directory.create({ intermediates: true, idempotent: true });
      if (uri && !storedFile.exists) await new File(uri).copy(storedFile);
      return file;
    },
    async load(file) {
      const storedFile = getStoredFile(file);
      return { ...file, uri: storedFile.exists ? storedFile.uri : undefined };
    },
    async remove(file) {
      const storedFile = getStoredFile(file);
      if (storedFile.exists) storedFile.delete();
    },
    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
