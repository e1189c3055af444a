import { Directory, File, Paths } from "expo-file-system";

const DIRECTORY_NAME = "media";
// Where the pickers, the image manipulator and the video compressor leave their copies.
const LIBRARY_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator", "thumbnails"];
// File systems allow 255 bytes, and a UTF-16 code unit takes up to three.
const MAX_NAME_LENGTH = 85;
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]{}^`\ud800-\udfff]/g;

function toSafeName(fileName) {
  const name = fileName.replace(UNSAFE_NAME_CHARACTERS, "_");
  if (name.length <= MAX_NAME_LENGTH) return name;
  const suffix = name.slice(-10);
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** The File for `fileName` in the cache's subdirectory `key`, which is created if necessary. */
export function createCacheFile(key, fileName) {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, key);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, toSafeName(fileName));
}

/** Deletes every downloaded, picked and converted file. */
export function deleteCacheFiles() {
  for (const name of [DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
