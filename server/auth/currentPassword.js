import { ApiError, ERRORS } from "../../common/errors.js";
import { createFieldError } from "../../common/validation.js";
import { verifyWithLockout } from "./lockout.js";
import { verifyPassword } from "./passwords.js";
import { findCredentialsById } from "./queries.js";

/** Returns the credentials of the signed-in `user`, or throws 400 unless `password` is theirs. */
export async function requireCurrentPassword(database, user, password) {
  const credentials = await findCredentialsById(database, user.id);
  if (!credentials) throw new ApiError(ERRORS.not_signed_in);
  // Counted per session: a colleague who locks the username must not block a password change.
  const isCorrect = await verifyWithLockout(database, ` session ${user.sessionId}`, () =>
    verifyPassword(credentials.passwordHash, password),
  );
  if (!isCorrect) {
    // Not 401, which would sign the user out.
    throw createFieldError("currentPassword", {
      code: "password_incorrect",
      message: "The current password is incorrect",
    });
  }
  return credentials;
}
