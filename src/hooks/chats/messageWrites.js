import { getMessageUrl } from "../../api/chats";
import { createMessageWrite } from "../../helpers/chats/messageWrite";
import { createId } from "../../helpers/ids";
import { enqueueWrite } from "../../libs/outbox";
import { getTimelineKey } from "./timelineCache";

function enqueueMessageChange(message, { context, ...write }) {
  return enqueueWrite({
    ...write,
    orderKey: `message:${message.id}`,
    context: { ...context, chatId: message.chatId, messageId: message.id },
  });
}

/** `fields` are `{ chatId, text, mentions, files, replyTo }`. */
export function sendMessage(fields) {
  return enqueueWrite(createMessageWrite({ ...fields, id: createId() }));
}

export function editMessage(message, { text, mentions }) {
  const data = { text, mentionedUserIds: mentions.map((person) => person.id) };
  return enqueueMessageChange(message, {
    kind: "messageEdit",
    request: { method: "PATCH", url: getMessageUrl(message), data },
    summary: text,
    editRoute: { name: "Chat", params: { id: message.chatId } },
    context: { mentions },
  });
}

export function withdrawMessage(message) {
  return enqueueMessageChange(message, {
    kind: "messageWithdrawal",
    request: { method: "DELETE", url: getMessageUrl(message) },
    invalidates: [getTimelineKey(message.chatId)],
  });
}

/** Sets the user's reaction to `emoji`, or removes it when it is `emoji` already. */
export function toggleReaction(message, emoji) {
  const url = `${getMessageUrl(message)}/reaction`;
  const isRemoval = message.ownReaction === emoji;
  return enqueueMessageChange(message, {
    kind: "messageReaction",
    request: isRemoval ? { method: "DELETE", url } : { method: "PUT", url, data: { emoji } },
    summary: emoji,
    isDisposable: true,
  });
}
