import { create, isCancel } from "axios";
import { sessionSchema } from "../../common/auth";
import { ApiError, ERRORS } from "../../common/errors";
import { SERVER_URL } from "../constants/serverUrl";
import { connectionChanged } from "../redux/slice/connectionSlice";
import { tokenRestored } from "../redux/slice/sessionSlice";
import { store } from "../redux/store";
import { createResponseError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

const http = create({
  baseURL: SERVER_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Keeps the session cookie out of a phone's cookie jar. Browsers ignore it for their own origin.
  withCredentials: false,
});
let handleUnauthorized;
let pendingTokenRestore;

export function setUnauthorizedHandler(handler) {
  handleUnauthorized = handler;
}

function setOnline(isOnline) {
  if (store.getState().connection.isOnline !== isOnline)
    store.dispatch(connectionChanged(isOnline));
}

/**
 * Sends an axios `config` without the session's token. Returns the response body, parsed with
 * `schema` when one is given, or throws an ApiError.
 */
export async function sendPublicRequest(config, schema) {
  let response;
  try {
    response = await http.request(config);
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = createResponseError(cause.response);
    setOnline(error.status !== 0);
    throw error;
  }
  setOnline(true);
  return schema ? schema.parse(response.data) : response.data;
}

/** Reads the session that the browser's HttpOnly cookie belongs to. */
export function fetchCookieSession() {
  return sendPublicRequest({ url: "/auth/session" }, sessionSchema);
}

async function restoreToken() {
  const { token, user } = await fetchCookieSession();
  // Another tab may have signed in as someone else, who must not send this user's queued writes.
  if (user.id !== store.getState().session.userId) throw new ApiError(ERRORS.not_signed_in);
  store.dispatch(tokenRestored(token));
  return token;
}

/** Returns the session's token. After a page load, a browser has to fetch it with the cookie. */
export async function getToken() {
  const { token } = store.getState().session;
  if (token) return token;
  pendingTokenRestore ??= restoreToken().finally(() => (pendingTokenRestore = undefined));
  return pendingTokenRestore;
}

export function createAuthorizationHeader(token) {
  return { Authorization: `Bearer ${token}` };
}

/** Like `sendPublicRequest`, as the signed-in user. A 401 closes the session. */
export async function sendRequest(config, schema) {
  const { userId } = store.getState().session;
  if (!userId) throw new ApiError(ERRORS.not_signed_in);
  try {
    const headers = { ...config.headers, ...createAuthorizationHeader(await getToken()) };
    return await sendPublicRequest({ ...config, headers }, schema);
  } catch (error) {
    if (error.status === 401 && store.getState().session.userId === userId) handleUnauthorized();
    throw error;
  }
}
