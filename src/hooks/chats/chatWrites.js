import { getDirectChatId } from "../../../common/chatIds";
import { formatChatTitle } from "../../helpers/chats/chatText";
import { getChatOrderKey } from "../../helpers/chats/messageWrite";
import { createId } from "../../helpers/ids";
import { i18n } from "../../libs/i18n";
import { enqueueWrite, submitWrite } from "../../libs/outbox";
import { reportSubmission } from "../../libs/outbox/submitAction";
import { store } from "../../redux/store";
import { CHAT_LIST_KEY, CHATS_KEY, findListedChat } from "./chatCache";

function createChatWrite(chatId, { context, ...write }) {
  return { orderKey: getChatOrderKey(chatId), context: { ...context, chatId }, ...write };
}

function isChatKnown(chatId) {
  const isCreateWrite = (write) => write.kind === "chatCreate" && write.context.chatId === chatId;
  return Boolean(findListedChat(chatId)) || store.getState().outbox.writes.some(isCreateWrite);
}

/** Resolves to the id of the direct chat with `partner`, and queues its creation if it is new. */
export async function startDirectChat(userId, partner) {
  const chatId = getDirectChatId(userId, partner.id);
  if (isChatKnown(chatId)) return chatId;
  await enqueueWrite(
    createChatWrite(chatId, {
      kind: "chatCreate",
      request: { method: "POST", url: "/chats", data: { kind: "direct", memberIds: [partner.id] } },
      summary: partner.displayName,
      invalidates: [CHAT_LIST_KEY],
      context: { partner },
    }),
  );
  return chatId;
}

/** Resolves to the id of the new group. `replacesId` is a refused write being corrected. */
export async function createGroupChat({ title, members }, replacesId) {
  const id = createId();
  const data = { id, kind: "group", title, memberIds: members.map((person) => person.id) };
  const write = createChatWrite(id, {
    kind: "chatCreate",
    request: { method: "POST", url: "/chats", data },
    summary: title,
    invalidates: [CHAT_LIST_KEY],
    editRoute: { name: "NewGroupChat" },
    context: { members },
  });
  await submitWrite(write, { replacesId });
  return id;
}

export function setChatMuted(chat, isMuted) {
  return enqueueWrite(
    createChatWrite(chat.id, {
      kind: "chatMute",
      request: { method: isMuted ? "PUT" : "DELETE", url: `/chats/${chat.id}/mute` },
      summary: formatChatTitle(chat),
      invalidates: [CHATS_KEY],
      context: { isMuted },
      isDisposable: true,
    }),
  );
}

function submitGroupChange(chat, { method, path = "", data, files }) {
  return submitWrite(
    createChatWrite(chat.id, {
      kind: "chatChange",
      request: { method, url: `/chats/${chat.id}${path}`, data },
      files,
      summary: data?.title ?? formatChatTitle(chat),
      invalidates: [CHATS_KEY],
    }),
  );
}

/** Shows the outcome of one of the group changes below as a toast. */
export function reportGroupChange(submission) {
  reportSubmission(submission, i18n.t("common.saved"));
}

export function renameGroup(chat, title) {
  return submitGroupChange(chat, { method: "PATCH", data: { title } });
}

/** `file` is a local image, or null to remove the picture. */
export function setGroupPhoto(chat, file) {
  const data = { photoId: file?.id ?? null };
  return submitGroupChange(chat, { method: "PATCH", data, files: file ? [file] : [] });
}

export function addMembers(chat, memberIds) {
  return submitGroupChange(chat, { method: "POST", path: "/members", data: { memberIds } });
}

export function setMemberAdmin(chat, userId, isAdmin) {
  return submitGroupChange(chat, {
    method: "PATCH",
    path: `/members/${userId}`,
    data: { isAdmin },
  });
}

export function removeMember(chat, userId) {
  return submitGroupChange(chat, { method: "DELETE", path: `/members/${userId}` });
}
