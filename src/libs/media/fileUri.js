/** The `uri` that displays a local file, and `release` for when it is no longer shown. */
export function openFileUri(file) {
  return { uri: file.uri, release() {} };
}
