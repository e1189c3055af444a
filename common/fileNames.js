const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|\p{Cc}]/gu;

/** Replaces the characters that Windows, the strictest system, forbids in a file name. */
export function replaceReservedCharacters(fileName) {
  return fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "_");
}
