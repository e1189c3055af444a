import { v5 as createNameBasedId } from "uuid";

const DIRECT_CHAT_NAMESPACE = "7c1d5a0e-3b58-4f0c-9a64-52e1c8d7b9f3";
const UUID_VERSION_INDEX = 14;

/** The id of the one direct chat of two users. A device can derive it without a connection. */
export function getDirectChatId(firstUserId, secondUserId) {
  return createNameBasedId([firstUserId, secondUserId].sort().join(":"), DIRECT_CHAT_NAMESPACE);
}

/** Version 5 ids are reserved, so that no group can take the id of a future direct chat. */
export function isDirectChatId(id) {
  return id[UUID_VERSION_INDEX] === "5";
}
