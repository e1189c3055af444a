export const getChatOrderKey = (chatId) => `chat:${chatId}`;

/** Whether `write` sends or changes a message, as opposed to changing its chat. */
export const isMessageWrite = (write) => write.kind.startsWith("message");

/** The outbox write that sends a message. The write and the message share `id`. */
export function createMessageWrite({
  id,
  chatId,
  text,
  mentions = [],
  files = [],
  replyTo = null,
}) {
  const data = {
    id,
    text,
    attachmentIds: files.map((file) => file.id),
    mentionedUserIds: mentions.map((person) => person.id),
    replyToId: replyTo?.id,
  };
  return {
    id,
    kind: "message",
    orderKey: getChatOrderKey(chatId),
    request: { method: "POST", url: `/chats/${chatId}/messages`, data },
    files,
    summary: text,
    editRoute: { name: "Chat", params: { id: chatId } },
    context: { chatId, mentions, replyTo },
  };
}
