import { randomInt, randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import PQueue from "p-queue";
import { MIN_PASSWORD_LENGTH } from "../../common/auth.js";
import { createFieldError } from "../../common/validation.js";

export const TEMPORARY_PASSWORD_DAYS = 30;

// Lower case only, and without the characters that are confused on paper: 0 o 1 i l.
const TEMPORARY_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";
const MIN_DISTINCT_CHARACTERS = 4;
const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);

// Argon2 runs on libuv's four threads, which file I/O needs too.
const hashQueue = new PQueue({ concurrency: 2 });
const PRIORITY = { interactive: 1, bulk: 0 };

/** Hashes with Argon2id. Pass `priority` "bulk" for imports, so that sign-ins go first. */
export function hashPassword(password, priority = "interactive") {
  return hashQueue.add(() => hash(password.normalize("NFKC")), { priority: PRIORITY[priority] });
}

const DUMMY_HASH = await hashPassword(randomUUID());

/** Takes equally long without a `passwordHash`, so timing does not reveal which usernames exist. */
export function verifyPassword(passwordHash, password) {
  return hashQueue.add(() => verify(passwordHash ?? DUMMY_HASH, password.normalize("NFKC")), {
    priority: PRIORITY.interactive,
  });
}

/** Generates a password such as "k7mp-3xwa-q9fe", with 59 bits of entropy. */
export function generateTemporaryPassword() {
  const pickCharacter = () => TEMPORARY_ALPHABET[randomInt(TEMPORARY_ALPHABET.length)];
  const generateBlock = () => Array.from({ length: 4 }, pickCharacter).join("");
  return Array.from({ length: 3 }, generateBlock).join("-");
}

function isCommonPassword(password) {
  // Few listed passwords reach the minimum length; people pad them, as in "password123!".
  const stem = password.replace(/(123\d*|1)?[!.]*$/, "");
  return (
    COMMON_PASSWORDS.has(password) ||
    (stem.length < MIN_PASSWORD_LENGTH && COMMON_PASSWORDS.has(stem)) ||
    new Set(password).size < MIN_DISTINCT_CHARACTERS
  );
}

/** Throws a 400 for `newPassword` when it is the username, the current password or well known. */
export function requireStrongPassword({ newPassword, currentPassword, username }) {
  const createError = (code, message) => createFieldError("newPassword", { code, message });
  const lowerCasePassword = newPassword.trim().toLowerCase();
  if (lowerCasePassword === username.toLowerCase()) {
    throw createError("password_is_username", "The password must differ from the username");
  }
  if (newPassword === currentPassword) {
    throw createError("password_unchanged", "The password must differ from the current one");
  }
  if (isCommonPassword(lowerCasePassword)) {
    throw createError("password_common", "This password is too easy to guess");
  }
}
