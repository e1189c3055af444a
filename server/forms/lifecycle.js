import { isDeepStrictEqual } from "node:util";
import { ApiError, ERRORS } from "../../common/errors.js";
import { FORM_ERRORS, getFormPermissions, getFormTexts } from "../../common/forms.js";
import { createFieldError } from "../../common/validation.js";
import { recordAuditEntry } from "../admin/audit.js";
import { findEveryoneGroupId, requireGroups } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { notifyUsers } from "../notifications/notify.js";
import { findPerson } from "../people/queries.js";
import { assignQuestionIds } from "../questions/questionIds.js";
import { detectLanguage } from "../translation/detectLanguage.js";
import { deleteTranslations } from "../translation/queries.js";
import {
  deleteUnusedForm,
  findChangedForm,
  findForm,
  lockFormForUpdate,
  upsertForm,
} from "./queries.js";

const VERSIONED_FIELDS = ["title", "description", "fields"];

/** The permission of `getFormPermissions` that changing each field needs. */
const PERMISSION_BY_FIELD = {
  title: "canEdit",
  description: "canEdit",
  fields: "canEdit",
  audienceGroupIds: "canEdit",
  state: "isOwner",
  ownerId: "canHandOver",
};

/** On commit, tells everyone who can see one of `versions`, the form before or after a change. */
function emitFormChange(transaction, realtime, ...versions) {
  const recipients = {
    userIds: versions.flatMap((form) => [form.authorId, form.ownerId]),
    groupIds: versions.flatMap((form) => form.audienceGroupIds),
  };
  transaction.afterCommit(() => realtime.emitChange(recipients, ["forms"]));
}

async function requireActiveOwner(transaction, ownerId) {
  const owner = await findPerson(transaction, ownerId);
  if (!owner?.isActive) throw createFieldError("ownerId");
}

async function saveForm(transaction, user, form) {
  await requireGroups(transaction, form.audienceGroupIds);
  await upsertForm(transaction, {
    ...form,
    fields: assignQuestionIds(form.fields),
    language: detectLanguage(getFormTexts(form).join("\n"), form.language ?? user.language),
  });
}

function notifyNewOwner(transaction, realtime, actorId, form) {
  return notifyUsers(transaction, realtime, {
    userIds: [form.ownerId],
    kind: "formHandedOver",
    target: { type: "form", id: form.id },
    // A form can return to an earlier owner, who must be told again.
    occurrence: new Date().toISOString(),
    actorId,
    title: form.title,
  });
}

export async function createForm(transaction, realtime, { user, input }) {
  const form = {
    ...input,
    authorId: user.id,
    ownerId: input.ownerId ?? user.id,
    audienceGroupIds: input.audienceGroupIds ?? [await findEveryoneGroupId(transaction)],
    state: "open",
    version: 1,
  };
  await requireActiveOwner(transaction, form.ownerId);
  await saveForm(transaction, user, form);
  await notifyNewOwner(transaction, realtime, user.id, form);
  emitFormChange(transaction, realtime, form);
}

function requirePermissions(form, user, changes) {
  const permissions = getFormPermissions(form, user);
  // The repeat of a handover comes from someone who is no longer the owner, and changes nothing.
  const isRepeatedHandover = (field) => field === "ownerId" && changes.ownerId === form.ownerId;
  const isPermitted = Object.keys(changes).every(
    (field) => permissions[PERMISSION_BY_FIELD[field]] || isRepeatedHandover(field),
  );
  if (!isPermitted) throw new ApiError(ERRORS.forbidden);
}

/** Applies `changes` and returns the changed form. New wording becomes a new version. */
export async function changeForm(transaction, realtime, { user, formId, changes }) {
  await lockFormForUpdate(transaction, formId);
  const form = requireFound(await findForm(transaction, user.id, formId));
  requirePermissions(form, user, changes);
  const nextForm = { ...form, ...changes };
  if (isDeepStrictEqual(nextForm, form)) return form;

  const isHandover = nextForm.ownerId !== form.ownerId;
  if (isHandover) await requireActiveOwner(transaction, nextForm.ownerId);
  if (VERSIONED_FIELDS.some((field) => !isDeepStrictEqual(nextForm[field], form[field]))) {
    nextForm.version += 1;
    await deleteTranslations(transaction, getFormTexts(form));
  }
  await saveForm(transaction, user, nextForm);
  if (isHandover) await notifyNewOwner(transaction, realtime, user.id, nextForm);
  if (isHandover && user.id !== form.ownerId) {
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: "formHandedOver",
      target: { type: "form", id: formId },
      userIds: [nextForm.ownerId],
    });
  }
  emitFormChange(transaction, realtime, form, nextForm);
  return findChangedForm(transaction, user.id, formId);
}

export async function removeForm(transaction, realtime, { user, formId }) {
  await lockFormForUpdate(transaction, formId);
  const form = requireFound(await findForm(transaction, user.id, formId));
  if (!getFormPermissions(form, user).canEdit) throw new ApiError(ERRORS.forbidden);
  const isDeleted = await deleteUnusedForm(transaction, formId);
  if (!isDeleted) throw new ApiError(FORM_ERRORS.form_has_entries);
  await deleteTranslations(transaction, getFormTexts(form));
  emitFormChange(transaction, realtime, form);
}
