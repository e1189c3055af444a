import { getLocale } from "../../helpers/format";
import { downloadFromApi } from "../../libs/media/download";
import { submitWrite } from "../../libs/outbox";
import { showErrorToast, showWriteToast } from "../../libs/toast";

/** Submits `write` and reports the outcome in a toast. Resolves to false if it was refused. */
export async function submitWithToast(write, sentMessage) {
  try {
    showWriteToast(await submitWrite(write), sentMessage);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

/** Downloads the export at `path` as `title`.csv, in the format of the device's spreadsheet. */
export function downloadExport(path, title) {
  return downloadFromApi({ url: `${path}?language=${getLocale()}`, fileName: `${title}.csv` });
}
