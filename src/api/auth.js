import { sessionSchema } from "../../common/auth";
import { currentUserSchema } from "../../common/people";
import { createAuthorizationHeader, sendPublicRequest, sendRequest } from "./client";

const LOGOUT_TIMEOUT_MS = 3000;

export function createSession(data) {
  return sendPublicRequest({ method: "POST", url: "/auth/login", data }, sessionSchema);
}

export function revokeToken(token) {
  const headers = createAuthorizationHeader(token);
  return sendPublicRequest({
    method: "POST",
    url: "/auth/logout",
    headers,
    timeout: LOGOUT_TIMEOUT_MS,
  });
}

export function updatePassword(data) {
  return sendRequest({ method: "POST", url: "/auth/password", data }, currentUserSchema);
}
