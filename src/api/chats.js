import { chatSchema, messagePageSchema } from "../../common/chatResponses";
import { personSchema } from "../../common/people";
import { createPageSchema } from "../../common/validation";
import { sendRequest } from "./client";

const chatPageSchema = createPageSchema(chatSchema);
const memberPageSchema = createPageSchema(personSchema);

export const getMessageUrl = (message) => `/chats/${message.chatId}/messages/${message.id}`;

export const fetchChats = (params) => sendRequest({ url: "/chats", params }, chatPageSchema);
export const fetchChat = (id) => sendRequest({ url: `/chats/${id}` }, chatSchema);

export function fetchMessages(chatId, params) {
  return sendRequest({ url: `/chats/${chatId}/messages`, params }, messagePageSchema);
}

export function fetchMediaMessages(chatId, params) {
  return sendRequest({ url: `/chats/${chatId}/media`, params }, messagePageSchema);
}

export function fetchMembers(chatId, params) {
  return sendRequest({ url: `/chats/${chatId}/members`, params }, memberPageSchema);
}

export function fetchReaders(message, params) {
  return sendRequest({ url: `${getMessageUrl(message)}/readers`, params }, memberPageSchema);
}
