import dayjs from "dayjs";
import { BIN_RETENTION_DAYS } from "../../common/documents";
import { setExtension } from "../../common/mediaTypes";
import { foldText } from "../../common/text";
import { i18n } from "../libs/i18n";

/** The document's file under the document's title, so that a download follows a rename. */
export function getTitledFile({ title, file }) {
  return { ...file, name: setExtension(title, file.mimeType) };
}

/** Whether `text` contains each word of `search`, like the SQL function `contains_words`. */
export function containsWords(text, search) {
  const foldedText = foldText(text);
  return foldText(search)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** Who the folder is shared with, or undefined when it has its parent's audience. */
export function describeAudience({ parentId, groupNames }) {
  if (groupNames === null) return parentId ? undefined : i18n.t("people.everyone");
  return groupNames.length > 0 ? groupNames.join(" · ") : i18n.t("documents.notShared");
}

export function describeRetention({ deletedAt }) {
  const remainingDays = BIN_RETENTION_DAYS - dayjs().diff(deletedAt, "day");
  return i18n.t("documents.daysLeft", { count: Math.max(remainingDays, 1) });
}
