export function openFileUri(file) {
  const uri = URL.createObjectURL(file.blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
