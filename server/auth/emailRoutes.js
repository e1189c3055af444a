import { randomUUID } from "node:crypto";
import {
  emailConfirmationInputSchema,
  emailInputSchema,
  MAIL_ERRORS,
} from "../../common/authAccount.js";
import { ApiError } from "../../common/errors.js";
import { parseInput } from "../../common/validation.js";
import { findCurrentUser } from "../people/queries.js";
import { requireCurrentPassword } from "./currentPassword.js";
import {
  CODE_MAIL_JOB,
  consumeCode,
  findPendingEmail,
  revokeCodes,
  saveCodeRequest,
  verifyCode,
} from "./mailCodes.js";
import { setConfirmedEmail } from "./queries.js";

const PURPOSE = "emailConfirmation";

export function registerEmail(app, { database, jobs, mailSender }) {
  async function findEmailStatus(userId) {
    const { email, isEmailConfirmed } = await findCurrentUser(database, userId);
    const pendingEmail = await findPendingEmail(database, userId);
    return { email, isEmailConfirmed, pendingEmail, isMailAvailable: Boolean(mailSender) };
  }

  app.get("/me/email", async (request, response) => {
    response.json(await findEmailStatus(request.user.id));
  });

  app.put("/me/email", async (request, response) => {
    const { email, currentPassword, language } = parseInput(emailInputSchema, request.body);
    if (!mailSender) throw new ApiError(MAIL_ERRORS.mail_not_configured);
    // The address can reset the password, so an unattended session must not be enough to set it.
    const { id: userId } = await requireCurrentPassword(database, request.user, currentPassword);
    const requestId = randomUUID();
    await database.runTransaction(async (transaction) => {
      const codeRequest = { requestId, userId, purpose: PURPOSE, email, language };
      if (!(await saveCodeRequest(transaction, codeRequest))) {
        throw new ApiError(MAIL_ERRORS.too_many_codes);
      }
      await jobs.enqueue(transaction, CODE_MAIL_JOB, { requestId });
    });
    response.json(await findEmailStatus(userId));
  });

  app.post("/me/email/confirmation", async (request, response) => {
    const { code } = parseInput(emailConfirmationInputSchema, request.body);
    const userId = request.user.id;
    const codeRequest = await verifyCode(database, { userId, purpose: PURPOSE, code });
    await database.runTransaction(async (transaction) => {
      await consumeCode(transaction, codeRequest);
      await setConfirmedEmail(transaction, userId, codeRequest.email);
    });
    response.json(await findEmailStatus(userId));
  });

  app.delete("/me/email", async (request, response) => {
    await database.runTransaction(async (transaction) => {
      await setConfirmedEmail(transaction, request.user.id, null);
      await revokeCodes(transaction, request.user.id);
    });
    response.json(await findEmailStatus(request.user.id));
  });
}
