import { hashKey } from "@tanstack/react-query";
import { createSession, revokeToken } from "../api/auth";
import { getToken, setUnauthorizedHandler } from "../api/client";
import { sessionClosed, sessionClosing, sessionOpened } from "../redux/slice/sessionSlice";
import { store } from "../redux/store";
import { reportCrash } from "./crashReports/reporter";
import { clearCredentials, loadCredentials, saveCredentials } from "./credentials";
import { closeDrafts, openDrafts } from "./drafts";
import { getFileStore } from "./media/fileStore";
import { clearMediaCache } from "./media/mediaSource";
import { closeOutbox, openOutbox } from "./outbox";
import { CURRENT_USER_KEY, queryClient } from "./queryClient";
import { persistQueries } from "./queryPersistence";
import { getUserStore } from "./storage";

// The stores that hold input which exists nowhere else.
const UNSENT_STORE_NAMES = ["outbox", "drafts"];

let stopPersisting;
// Held in memory from sign-in to the forced change, so that it need not be typed twice.
let temporaryPassword;

export const getTemporaryPassword = () => temporaryPassword;

export function clearTemporaryPassword() {
  temporaryPassword = undefined;
}

async function openSession({ user, ...session }) {
  // A response to the previous user may have arrived after their session closed.
  queryClient.clear();
  const cacheStore = getUserStore("cache", session);
  [stopPersisting] = await Promise.all([
    persistQueries(queryClient, cacheStore, hashKey(CURRENT_USER_KEY)),
    openOutbox(session),
    openDrafts(session),
  ]);
  if (user) queryClient.setQueryData(CURRENT_USER_KEY, user);
  store.dispatch(sessionOpened(session));
}

async function closeSession({ keepsUnsentInput, hasExpired }) {
  const { session } = store.getState();
  if (session.status !== "signedIn") return;
  store.dispatch(sessionClosing());
  try {
    clearTemporaryPassword();
    closeOutbox();
    closeDrafts();
    await stopPersisting();
    queryClient.clear();
    await Promise.all([
      clearCredentials(),
      getUserStore("cache", session).clear(),
      clearMediaCache(),
    ]);
    for (const name of keepsUnsentInput ? [] : UNSENT_STORE_NAMES) {
      await Promise.all([getUserStore(name, session).clear(), getFileStore(name, session).clear()]);
    }
  } finally {
    store.dispatch(sessionClosed({ hasExpired }));
  }
}

/** Closes a session that the server has ended. Unsent writes wait for the same user. */
export function expireSession() {
  return closeSession({ keepsUnsentInput: true, hasExpired: true });
}

/** Opens the stored session at launch, without waiting for the network. */
export async function restoreSession() {
  setUnauthorizedHandler(expireSession);
  try {
    const credentials = await loadCredentials();
    if (credentials) return await openSession(credentials);
    // A session without `keepSignedIn` leaves its downloads behind when the app is terminated.
    await clearMediaCache();
  } catch (error) {
    // Unreadable storage must lead to sign-in, not to an endless splash screen.
    reportCrash(error);
  }
  store.dispatch(sessionClosed());
}

export async function signIn(input) {
  const { token, keepSignedIn, user } = await createSession(input);
  temporaryPassword = user.mustChangePassword ? input.password : undefined;
  const credentials = { userId: user.id, token, keepSignedIn };
  await saveCredentials(credentials);
  await openSession({ ...credentials, user });
}

export async function signOut({ keepsUnsentInput = false } = {}) {
  // Signing out must also work without a connection.
  await getToken()
    .then(revokeToken)
    .catch(() => {});
  await closeSession({ keepsUnsentInput });
}
