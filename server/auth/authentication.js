import { parse as parseCookies } from "cookie";
import { AUTH_ERRORS } from "../../common/auth.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { DAY_MS } from "../../common/time.js";
import { SESSION_IDLE_DAYS } from "./sessions.js";

const COOKIE_NAME = "everyhand_session";
const PATHS_BEFORE_PASSWORD_CHANGE = new Set(["/auth/password", "/auth/session", "/auth/logout"]);

function getCookieOptions(request) {
  // Behind a proxy the public connection is always TLS, whichever headers the proxy sets.
  const secure = request.secure || Boolean(request.app.get("trust proxy"));
  return { httpOnly: true, sameSite: "strict", secure };
}

export function setSessionCookie(response, { token, keepSignedIn }) {
  response.cookie(COOKIE_NAME, token, {
    ...getCookieOptions(response.req),
    maxAge: keepSignedIn ? SESSION_IDLE_DAYS * DAY_MS : undefined,
  });
}

export function clearSessionCookie(response) {
  response.clearCookie(COOKIE_NAME, getCookieOptions(response.req));
}

/** The cookie counts only where a browser cannot send a header, so no write is open to CSRF. */
function readToken(request) {
  const { authorization, cookie } = request.headers;
  if (authorization) return /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const acceptsCookie =
    request.method === "GET" &&
    (request.path === "/auth/session" || request.path.startsWith("/media/"));
  return acceptsCookie && cookie ? parseCookies(cookie)[COOKIE_NAME] : undefined;
}

export async function authenticateToken(
  findSessionUser,
  token,
  { allowTemporaryPassword = false } = {},
) {
  const user = typeof token === "string" && (await findSessionUser(token));
  if (!user) throw new ApiError(ERRORS.not_signed_in);
  if (user.mustChangePassword && !allowTemporaryPassword) {
    throw new ApiError(AUTH_ERRORS.password_change_required);
  }
  return user;
}

/** Middleware that sets `request.token` and `request.user`, or answers 401 or 403. */
export function createAuthenticator(findSessionUser) {
  return async (request, response, next) => {
    request.token = readToken(request);
    request.user = await authenticateToken(findSessionUser, request.token, {
      allowTemporaryPassword: PATHS_BEFORE_PASSWORD_CHANGE.has(request.path),
    });
    next();
  };
}
