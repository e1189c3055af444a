import { getLanguageTag } from "./i18n";
import { downloadFromApi } from "./media/download";

/** Downloads the export at `path` as `title`.csv, in the format of the device's spreadsheet. */
export function downloadExport(path, title) {
  return downloadFromApi({ url: `${path}?language=${getLanguageTag()}`, fileName: `${title}.csv` });
}
