import { randomUUID } from "node:crypto";
import {
  MAIL_ERRORS,
  resetInputSchema,
  resetRequestInputSchema,
} from "../../common/authAccount.js";
import { ApiError } from "../../common/errors.js";
import { parseInput } from "../../common/validation.js";
import { createRateLimit } from "../lib/rateLimits.js";
import { clearLoginFailures } from "./lockout.js";
import { CODE_MAIL_JOB, consumeCode, saveCodeRequest, verifyCode } from "./mailCodes.js";
import { hashPassword, requireStrongPassword } from "./passwords.js";
import { findCredentialsByUsername, replacePassword } from "./queries.js";
import { endUserSessions } from "./sessions.js";

const MAX_RESET_REQUESTS_PER_MINUTE = 300;
const PURPOSE = "passwordReset";

/** No response of these routes tells whether a username exists or has an address. */
export function registerPasswordReset(app, { database, jobs, mailSender, realtime, redis }) {
  const requestLimit = createRateLimit({
    name: "passwordResets",
    maxCount: MAX_RESET_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
    redis,
  });

  app.post("/auth/password-reset", async (request, response) => {
    const { username, language } = parseInput(resetRequestInputSchema, request.body);
    if (!mailSender) throw new ApiError(MAIL_ERRORS.mail_not_configured);
    await requestLimit.countEvent(request.ip);
    const credentials = await findCredentialsByUsername(database, username);
    const requestId = randomUUID();
    await database.runTransaction(async (transaction) => {
      // Without a `userId` nothing is stored and the job sends nothing, but the timing is the same.
      await saveCodeRequest(transaction, {
        requestId,
        userId: credentials?.confirmedEmail ? credentials.id : null,
        purpose: PURPOSE,
        email: credentials?.confirmedEmail,
        language,
      });
      await jobs.enqueue(transaction, CODE_MAIL_JOB, { requestId });
    });
    response.sendStatus(204);
  });

  app.post("/auth/password-reset/confirmation", async (request, response) => {
    const { username, code, newPassword } = parseInput(resetInputSchema, request.body);
    // Checked first, so that a weak password uses up none of the code's attempts.
    requireStrongPassword({ newPassword, username });
    await requestLimit.countEvent(request.ip);
    const credentials = await findCredentialsByUsername(database, username);
    const codeRequest = await verifyCode(database, {
      userId: credentials?.id,
      purpose: PURPOSE,
      code,
    });
    const passwordHash = await hashPassword(newPassword);
    await database.runTransaction(async (transaction) => {
      await consumeCode(transaction, codeRequest);
      await replacePassword(transaction, credentials, passwordHash);
      await clearLoginFailures(transaction, username);
      await endUserSessions(transaction, realtime, { userIds: [credentials.id] });
    });
    response.sendStatus(204);
  });
}
