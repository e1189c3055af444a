import { revokeToken } from "../api/auth";
import { fetchCookieSession } from "../api/client";
import { deviceStore } from "./storage";

// The token rests in an HttpOnly cookie. This entry only says whose offline copy to open.
const KEY = "credentials";

async function findCookieSession() {
  try {
    const session = await fetchCookieSession();
    return { ...session, userId: session.user.id };
  } catch {
    return null;
  }
}

/** A sign-out without a connection cannot delete the cookie, so a later page load completes it. */
async function completeSignOut() {
  const session = await findCookieSession();
  // On failure the entry stays, and the next page load tries again.
  if (session) await revokeToken(session.token).catch(() => {});
}

export async function loadCredentials() {
  const stored = await deviceStore.get(KEY);
  if (stored?.userId) return stored;
  if (stored?.isSignedOut) {
    completeSignOut();
    return null;
  }
  const session = await findCookieSession();
  if (session) await saveCredentials(session);
  return session;
}

export function saveCredentials({ userId, keepSignedIn }) {
  return keepSignedIn ? deviceStore.set(KEY, { userId, keepSignedIn }) : deviceStore.remove(KEY);
}

export function clearCredentials() {
  return deviceStore.set(KEY, { isSignedOut: true });
}
