import { ApiError, ERRORS } from "../../common/errors.js";
import { FORM_ERRORS } from "../../common/forms.js";
import { createAnswersInputSchema, getPhotoIds } from "../../common/questions.js";
import { createFieldError, parseInput } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { requireImages, setHeldMedia } from "../media/holders.js";
import { notifyUsers } from "../notifications/notify.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { findEntry, insertEntry, updateEntryState } from "./entryQueries.js";
import { findForm, findFormVersion, lockFormForShare } from "./queries.js";

function emitEntryChange(transaction, realtime, userIds) {
  transaction.afterCommit(() => realtime.emitChange({ userIds }, ["forms", "entries"]));
}

function detectAnswerLanguage(fields, answers, sender) {
  const texts = fields.filter(({ kind }) => kind === "text").map(({ id }) => answers[id] ?? "");
  return detectLanguage(texts.join("\n"), sender.language);
}

/** Attaches the photos one field at a time, so that an error names the field that caused it. */
async function attachPhotos(transaction, { id, userId, answers }, fields) {
  const holder = { type: "formEntry", id };
  const mediaIds = [];
  for (const field of fields) {
    if (field.kind !== "photo" || !answers[field.id]) continue;
    const path = `answers.${field.id}`;
    mediaIds.push(...answers[field.id]);
    requireImages(await setHeldMedia(transaction, { holder, mediaIds, userId, path }), path);
  }
}

/**
 * Stores the answers in the request `body` as entry `id`. They are checked against `formVersion`, by
 * default the current one, since a form can be edited while an entry waits in an outbox.
 */
export async function submitEntry(transaction, realtime, { id, user, formId, formVersion, body }) {
  const userId = user.id;
  await lockFormForShare(transaction, formId);
  const form = requireFound(await findForm(transaction, userId, formId));
  if (form.state === "closed") throw new ApiError(FORM_ERRORS.form_closed);
  if (!form.canSubmit) throw new ApiError(ERRORS.forbidden);
  const version = formVersion ?? form.version;
  const storedVersion = await findFormVersion(transaction, formId, version);
  if (!storedVersion) throw createFieldError("formVersion");

  const { answers } = parseInput(createAnswersInputSchema(storedVersion.fields), body);
  const photoIds = [...new Set(getPhotoIds(storedVersion.fields, answers))];
  const language = detectAnswerLanguage(storedVersion.fields, answers, user);
  const entry = { id, formId, formVersion: version, userId, answers, language, photoIds };
  await insertEntry(transaction, entry);
  await attachPhotos(transaction, entry, storedVersion.fields);
  await notifyUsers(transaction, realtime, {
    userIds: [form.ownerId],
    kind: "formEntrySubmitted",
    target: { type: "formEntry", id },
    actorId: userId,
    title: form.title,
  });
  emitEntryChange(transaction, realtime, [userId, form.ownerId]);
}

/** Returns the entry, or throws 404. With `formId`, the entry must belong to that form. */
export async function requireEntry(database, { user, entryId, formId }) {
  const entry = requireFound(await findEntry(database, user.id, entryId));
  if (formId && entry.formId !== formId) throw new ApiError(ERRORS.not_found);
  return entry;
}

/** Marks an entry as handled or reopens it, and returns the changed entry. */
export async function changeEntry(transaction, realtime, { user, entryId, formId, changes }) {
  const userId = user.id;
  await lockFormForShare(transaction, formId);
  const { canHandle } = await requireEntry(transaction, { user, entryId, formId });
  if (!canHandle) throw new ApiError(ERRORS.forbidden);
  const replyLanguage = changes.reply ? detectLanguage(changes.reply, user.language) : null;
  await updateEntryState(transaction, entryId, { ...changes, replyLanguage, handlerId: userId });
  const entry = await findEntry(transaction, userId, entryId);
  if (entry.state === "handled") {
    await notifyUsers(transaction, realtime, {
      userIds: [entry.userId],
      kind: "formEntryHandled",
      target: { type: "formEntry", id: entryId },
      occurrence: entry.handledAt.toISOString(),
      actorId: userId,
      title: entry.formTitle,
    });
  }
  emitEntryChange(transaction, realtime, [userId, entry.userId]);
  return entry;
}
