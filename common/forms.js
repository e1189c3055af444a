import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { hasRole, personSchema } from "./people.js";
import {
  createQuestionsSchema,
  creationShape,
  editorShape,
  FORM_QUESTION_KINDS,
  getQuestionTexts,
  questionnaireShape,
  questionSchema,
} from "./questions.js";
import { audienceSchema, createTextSchema, idSchema } from "./validation.js";

const FORM_STATES = ["open", "closed"];
export const ENTRY_STATES = ["submitted", "handled"];

export const FORM_ERRORS = defineErrors({
  form_closed: [409, "This form no longer takes entries"],
  form_has_entries: [409, "A form with entries cannot be deleted. Close it instead."],
});

const formShape = {
  ...questionnaireShape,
  fields: createQuestionsSchema(FORM_QUESTION_KINDS),
};

export const formInputSchema = z.object({
  ...formShape,
  ...creationShape,
  audienceGroupIds: z.optional(audienceSchema),
  ownerId: z.optional(idSchema),
});

export const formChangesSchema = z.partial(
  z.object({ ...formShape, ownerId: idSchema, state: z.enum(FORM_STATES) }),
);

export const formEditorSchema = z.object({ ...formShape, ...editorShape });

/** What an entry carries beside `answers`, whose rules depend on `formVersion`. */
export const entryEnvelopeSchema = z.object({
  id: z.optional(idSchema),
  formVersion: z.optional(z.int32()),
});

export const entryChangesSchema = z.object({
  state: z.enum(ENTRY_STATES),
  reply: z.optional(createTextSchema(2000, { allowEmpty: true })),
});

export const formSchema = z.looseObject({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  fields: z.array(questionSchema),
  version: z.number(),
  state: z.enum(FORM_STATES),
  owner: personSchema,
  isOwnerActive: z.boolean(),
  canSubmit: z.boolean(),
});

export const formEntrySchema = z.looseObject({
  id: z.string(),
  formId: z.string(),
  formTitle: z.string(),
  fields: z.array(questionSchema),
  answers: z.looseObject({}),
  photos: z.array(z.looseObject({ id: z.string() })),
  user: personSchema,
  state: z.enum(ENTRY_STATES),
  reply: z.string(),
  handledBy: z.nullable(personSchema),
  createdAt: z.string(),
  canHandle: z.boolean(),
});

export const inboxSummarySchema = z.looseObject({
  forms: z.array(z.looseObject({ id: z.string(), title: z.string(), unhandledCount: z.number() })),
});

/** Everything in `form` that can be translated. */
export function getFormTexts(form) {
  return [form.title, form.description, ...getQuestionTexts(form.fields)];
}

/**
 * What `user` may do with `form`. Any colleague can own a form, but changing its content or audience
 * takes an editor's rights. An admin may hand over the form of a deactivated owner.
 */
export function getFormPermissions(form, user) {
  const isOwner = form.owner.id === user.id;
  return {
    isOwner,
    canEdit: isOwner && hasRole(user, "editor"),
    canHandOver: isOwner || (!form.isOwnerActive && hasRole(user, "admin")),
  };
}
