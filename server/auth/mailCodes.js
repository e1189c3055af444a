import { randomInt } from "node:crypto";
import { CODE_INCORRECT, CODE_LENGTH } from "../../common/authAccount.js";
import { createFieldError } from "../../common/validation.js";
import { composeCodeMail } from "./mailTexts.js";
import { hashPassword, verifyPassword } from "./passwords.js";

export const CODE_MAIL_JOB = "auth.sendCode";
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_DAY = 5;
const CODE_VALID_MINUTES = 30;

const IS_PENDING = "mail_codes.email IS NOT NULL AND expires_at > now()";

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

/**
 * Stores a request for a code, which revokes the user's previous code for `purpose`. Returns false,
 * and stores nothing, when the user has reached MAX_CODES_PER_DAY. The mail is in the user's
 * preferred language, else in `language`, else in the company's.
 */
export async function saveCodeRequest(
  transaction,
  { requestId, userId, purpose, email, language },
) {
  const row = await transaction.queryRow(
    `INSERT INTO mail_codes AS previous (request_id, user_id, purpose, email, language, expires_at)
     SELECT $1, users.id, $3, $4, coalesce(preferred_language, $5, default_language),
            now() + make_interval(mins => $6)
     FROM users JOIN companies ON companies.id = company_id WHERE users.id = $2
     ON CONFLICT (user_id, purpose) DO UPDATE SET
       request_id = excluded.request_id, email = excluded.email, language = excluded.language,
       expires_at = excluded.expires_at, code_hash = NULL, attempt_count = 0,
       request_count = CASE WHEN previous.request_count_resets_at > now()
                         THEN previous.request_count + 1 ELSE 1 END,
       request_count_resets_at = CASE WHEN previous.request_count_resets_at > now()
                         THEN previous.request_count_resets_at ELSE excluded.request_count_resets_at END
     WHERE previous.request_count < $7 OR previous.request_count_resets_at <= now()
     RETURNING request_id`,
    [requestId, userId, purpose, email, language, CODE_VALID_MINUTES, MAX_CODES_PER_DAY],
  );
  return Boolean(row);
}

/** The handler of CODE_MAIL_JOB. Each run generates its own code, so no job data holds one. */
export async function sendCodeMail({ database, mailSender }, { requestId }) {
  const code = generateCode();
  const codeRequest = await database.queryRow(
    `UPDATE mail_codes SET code_hash = $2, expires_at = now() + make_interval(mins => $3)
     FROM users WHERE users.id = user_id AND request_id = $1 AND ${IS_PENDING}
     RETURNING mail_codes.email, purpose, language, username,
               (SELECT name FROM companies) AS company_name`,
    [requestId, await hashPassword(code, "bulk"), CODE_VALID_MINUTES],
  );
  if (!codeRequest) return;
  const mail = composeCodeMail({ ...codeRequest, code, validMinutes: CODE_VALID_MINUTES });
  await mailSender.sendMail({ to: codeRequest.email, ...mail });
}

/**
 * Returns the `{ requestId, userId, email }` that `code` belongs to, or throws 400. Without a
 * `userId` it does the same work, so that timing does not reveal which usernames exist.
 */
export async function verifyCode(database, { userId, purpose, code }) {
  // Counts the attempt up front, so that concurrent guesses all count.
  const codeRequest = await database.queryRow(
    `UPDATE mail_codes SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND purpose = $2 AND attempt_count < $3 AND ${IS_PENDING}
     RETURNING request_id, user_id, email, code_hash`,
    [userId, purpose, MAX_CODE_ATTEMPTS],
  );
  if (!(await verifyPassword(codeRequest?.codeHash, code))) {
    throw createFieldError("code", CODE_INCORRECT);
  }
  return codeRequest;
}

/** Marks a verified code as used. Throws 400 when it was used or revoked since `verifyCode`. */
export async function consumeCode(transaction, { requestId, userId }) {
  // The trigger that revokes codes locks the user first; the opposite order could deadlock.
  await transaction.queryRow("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
  const row = await transaction.queryRow(
    `UPDATE mail_codes SET email = NULL, code_hash = NULL
     WHERE request_id = $1 AND ${IS_PENDING} RETURNING request_id`,
    [requestId],
  );
  if (!row) throw createFieldError("code", CODE_INCORRECT);
}

export async function revokeCodes(transaction, userId) {
  await transaction.queryRows(
    "UPDATE mail_codes SET email = NULL, code_hash = NULL WHERE user_id = $1",
    [userId],
  );
}

/** The address that awaits confirmation by `userId`, or null. */
export async function findPendingEmail(database, userId) {
  const row = await database.queryRow(
    `SELECT email FROM mail_codes
     WHERE user_id = $1 AND purpose = 'emailConfirmation' AND ${IS_PENDING}`,
    [userId],
  );
  return row?.email ?? null;
}
