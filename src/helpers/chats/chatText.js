import { i18n } from "../../libs/i18n";
import { formatPersonName } from "../format";

export function formatChatTitle(chat) {
  return chat.partner ? formatPersonName(chat.partner) : (chat.title ?? i18n.t("chats.group"));
}

/** One line that stands for a message in a quote or in the chat list. */
export function formatMessagePreview({ text, attachmentIds, isWithdrawn }) {
  if (isWithdrawn) return i18n.t("chats.withdrawn");
  return text.replace(/\s+/g, " ") || i18n.t("chats.fileCount", { count: attachmentIds.length });
}
