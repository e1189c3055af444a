import { randomUUID } from "node:crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

/** One teal pixel. */
export const PNG_CONTENT = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgaGgAAAGEAQEDkg2VAAAAAElFTkSuQmCC",
  "base64",
);
export const PDF_CONTENT = "%PDF-1.4\n%%EOF\n";

/** Writes a file where a picker leaves its copy. */
export function createDeviceFile(name, content) {
  const directory = new Directory(Paths.cache, "DocumentPicker", randomUUID());
  directory.create({ intermediates: true });
  const file = new File(directory, name);
  file.write(content);
  return file;
}

export const readDeviceFile = (uri) => new File(uri).bytesSync();

/** Makes the next "Choose a file" return `files`, each a `{ name, content }`. */
export function stubDocumentPicker(files) {
  const assets = files.map(({ name, content }) => {
    const { uri, size } = createDeviceFile(name, content);
    return { name, uri, size };
  });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
}

/** Makes the next "Choose from photos" return `files`, each a `{ name, content }`. */
export function stubPhotoPicker(files) {
  const assets = files.map(({ name, content }) => ({
    fileName: name,
    uri: createDeviceFile(name, content).uri,
  }));
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

/** Uploads a file as `user`, past the app, and returns the stored file. */
export async function uploadFile(user, name, content) {
  const form = new FormData();
  form.append("file", { uri: createDeviceFile(name, content).uri, name });
  return (await user.api.post("/media", form)).data;
}
