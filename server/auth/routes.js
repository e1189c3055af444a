import { AUTH_ERRORS, loginInputSchema, passwordInputSchema } from "../../common/auth.js";
import { ApiError, ERRORS } from "../../common/errors.js";
import { parseInput } from "../../common/validation.js";
import { createRateLimit } from "../lib/rateLimits.js";
import { findCurrentUser } from "../people/queries.js";
import { clearSessionCookie, setSessionCookie } from "./authentication.js";
import { requireCurrentPassword } from "./currentPassword.js";
import { registerDevices } from "./deviceRoutes.js";
import { registerEmail } from "./emailRoutes.js";
import { verifyWithLockout } from "./lockout.js";
import { CODE_MAIL_JOB, sendCodeMail } from "./mailCodes.js";
import { registerPasswordReset } from "./passwordResetRoutes.js";
import { hashPassword, requireStrongPassword, verifyPassword } from "./passwords.js";
import {
  deleteExpiredAuthRows,
  findCredentialsByUsername,
  recordSignIn,
  replacePassword,
} from "./queries.js";
import { createSession, endExpiredSessions, endSession, endUserSessions } from "./sessions.js";

// Only failures count, so a whole site behind one address can sign in at the change of shift.
export const MAX_LOGIN_FAILURES_PER_MINUTE = 600;

export function registerPublicAuth(app, services) {
  const { database, mailSender, redis, settings } = services;
  const failureLimit = createRateLimit({
    name: "loginFailures",
    maxCount: MAX_LOGIN_FAILURES_PER_MINUTE,
    windowSeconds: 60,
    redis,
  });

  app.get("/config", (request, response) => {
    response.json({
      isMailAvailable: Boolean(mailSender),
      crashReports: settings.crashReports ?? null,
    });
  });

  app.post("/auth/login", async (request, response) => {
    const { username, password, keepSignedIn, deviceName } = parseInput(
      loginInputSchema,
      request.body,
    );
    await failureLimit.requireCapacity(request.ip);
    const credentials = await findCredentialsByUsername(database, username);
    const isCorrect = await verifyWithLockout(database, username, () =>
      verifyPassword(credentials?.passwordHash, password),
    );
    if (!isCorrect) {
      await failureLimit.countEvent(request.ip);
      throw new ApiError(AUTH_ERRORS.invalid_credentials);
    }
    if (credentials.isPasswordExpired) throw new ApiError(AUTH_ERRORS.temporary_password_expired);

    const token = await database.runTransaction(async (transaction) => {
      if (!(await recordSignIn(transaction, credentials))) {
        throw new ApiError(AUTH_ERRORS.invalid_credentials);
      }
      const userAgent = request.get("User-Agent");
      return createSession(transaction, {
        userId: credentials.id,
        keepSignedIn,
        userAgent,
        deviceName,
      });
    });
    setSessionCookie(response, { token, keepSignedIn });
    response.json({ token, keepSignedIn, user: await findCurrentUser(database, credentials.id) });
  });

  registerPasswordReset(app, services);
}

export function registerAuth(app, services) {
  const { database, jobs, mailSender, realtime } = services;
  jobs.register("auth.cleanup", () => deleteExpiredAuthRows(database), { cron: "10 3 * * *" });
  jobs.register("auth.endExpiredSessions", () => endExpiredSessions(database, realtime), {
    cron: "* * * * *",
  });
  if (mailSender) jobs.register(CODE_MAIL_JOB, (data) => sendCodeMail(services, data));

  app.get("/auth/session", async (request, response) => {
    const session = { token: request.token, keepSignedIn: request.user.keepSignedIn };
    setSessionCookie(response, session);
    response.json({ ...session, user: await findCurrentUser(database, request.user.id) });
  });

  app.post("/auth/password", async (request, response) => {
    const { currentPassword, newPassword } = parseInput(passwordInputSchema, request.body);
    const { id: userId, sessionId } = request.user;
    const credentials = await requireCurrentPassword(database, request.user, currentPassword);
    requireStrongPassword({ newPassword, currentPassword, username: credentials.username });

    const passwordHash = await hashPassword(newPassword);
    await database.runTransaction(async (transaction) => {
      if (!(await replacePassword(transaction, credentials, passwordHash))) {
        throw new ApiError(ERRORS.not_signed_in);
      }
      await endUserSessions(transaction, realtime, { userIds: [userId], keptSessionId: sessionId });
    });
    response.json(await findCurrentUser(database, userId));
  });

  app.post("/auth/logout", async (request, response) => {
    const { id: userId, sessionId } = request.user;
    await endSession(database, realtime, { userId, sessionId });
    clearSessionCookie(response);
    response.sendStatus(204);
  });

  registerDevices(app, services);
  registerEmail(app, services);
}
