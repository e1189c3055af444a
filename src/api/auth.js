import { serverConfigSchema, sessionSchema } from "../../common/auth";
import { currentUserSchema } from "../../common/people";
import { DEVICE_NAME } from "../constants/deviceName";
import { createAuthorizationHeader, sendPublicRequest, sendRequest } from "./client";

const LOGOUT_TIMEOUT_MS = 3000;

export const fetchServerConfig = () => sendPublicRequest({ url: "/config" }, serverConfigSchema);

export function createSession(input) {
  const data = { ...input, deviceName: DEVICE_NAME };
  return sendPublicRequest({ method: "POST", url: "/auth/login", data }, sessionSchema);
}

export const refreshSession = () => sendRequest({ url: "/auth/session" });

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
