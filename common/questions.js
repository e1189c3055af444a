import * as z from "zod/mini";
import {
  audienceSchema,
  createCheck,
  createIdListSchema,
  createTextSchema,
  idSchema,
} from "./validation.js";

export const SURVEY_QUESTION_KINDS = ["single", "multi", "scale", "text"];
export const FORM_QUESTION_KINDS = [...SURVEY_QUESTION_KINDS, "date", "number", "photo"];
export const SCALE_VALUES = [1, 2, 3, 4, 5];
export const MAX_QUESTIONS = 100;
export const MAX_OPTIONS = 100;
export const MAX_PHOTOS = 10;
const MAX_ANSWER_LENGTH = 5000;

/** The fields that a survey and a form have in common. */
export const questionnaireShape = {
  title: createTextSchema(150),
  description: createTextSchema(2000, { allowEmpty: true }),
  audienceGroupIds: audienceSchema,
};

/** What a create request changes in `questionnaireShape`. */
export const creationShape = {
  id: z.optional(idSchema),
  description: z._default(questionnaireShape.description, ""),
};

/** What the editor changes in `questionnaireShape`: it refuses an empty audience, which is nobody. */
export const editorShape = { audienceGroupIds: audienceSchema.check(z.minLength(1)) };

export const hasOptions = ({ kind }) => kind === "single" || kind === "multi";

/** A multiple choice may have one option, which serves as a confirmation tick. */
export const getMinOptionCount = ({ kind }) => (kind === "single" ? 2 : 1);

/** A check on an array that reports each item whose `getKey(item)` is defined and repeated. */
function createUniquenessCheck(getKey, itemPath = []) {
  return z.superRefine((items, context) => {
    const seenKeys = new Set();
    items.forEach((item, index) => {
      const key = getKey(item);
      if (key !== undefined && seenKeys.has(key)) {
        const params = { code: "repeated", message: "This appears twice" };
        context.addIssue({ code: "custom", path: [index, ...itemPath], params });
      }
      seenKeys.add(key);
    });
  });
}

// An id becomes a key of `answers` and a segment of a field path, so it must be a safe key.
const questionIdSchema = z.string().check(
  z.regex(/^[\w-]{1,64}$/),
  createCheck((id) => !(id in Object.prototype) && id !== "prototype", { code: "invalid" }),
);

/** The builder keeps the options of a question whose kind changes, in case it changes back. */
function dropUnusedOptions(question) {
  return question?.kind && !hasOptions(question) ? { ...question, options: [] } : question;
}

function createQuestionSchema(kinds) {
  const optionsSchema = z.array(createTextSchema(200)).check(
    z.maxLength(MAX_OPTIONS),
    createUniquenessCheck((option) => option),
  );
  const hasEnoughOptions = (question) =>
    !hasOptions(question) || question.options.length >= getMinOptionCount(question);
  const schema = z
    .object({
      id: z.optional(questionIdSchema),
      kind: z.enum(kinds),
      text: createTextSchema(500),
      options: z._default(optionsSchema, []),
      required: z._default(z.boolean(), false),
    })
    .check(
      createCheck(hasEnoughOptions, { code: "too_few_options", message: "Add another option" }, [
        "options",
      ]),
    );
  return z.pipe(z.transform(dropUnusedOptions), schema);
}

/** The questions of a survey or the fields of a form, each of one of `kinds`. */
export function createQuestionsSchema(kinds) {
  return z.array(createQuestionSchema(kinds)).check(
    z.minLength(1),
    z.maxLength(MAX_QUESTIONS),
    createUniquenessCheck((question) => question.id, ["id"]),
  );
}

/** A stored question, as the API returns it. */
export const questionSchema = z.looseObject({
  id: z.string(),
  kind: z.enum(FORM_QUESTION_KINDS),
  text: z.string(),
  options: z.array(z.string()),
  required: z.boolean(),
});

function createMultipleChoiceSchema({ options }) {
  return z.array(z.string()).check(
    createCheck((choices) => choices.every((choice) => options.includes(choice)), {
      code: "invalid",
    }),
    // Stored in the order of the options, because the order of ticking could identify a person.
    z.overwrite((choices) => options.filter((option) => choices.includes(option))),
  );
}

const ANSWER_SCHEMA_FACTORIES = {
  single: ({ options }) => z.literal(options),
  multi: createMultipleChoiceSchema,
  scale: () => z.literal(SCALE_VALUES),
  text: () => createTextSchema(MAX_ANSWER_LENGTH),
  date: () => z.iso.date(),
  number: () => z.number().check(z.gte(-1e15), z.lte(1e15)),
  photo: () => createIdListSchema(MAX_PHOTOS),
};

export function isEmptyAnswer(answer) {
  if (typeof answer === "string") return answer.trim() === "";
  return Array.isArray(answer) ? answer.length === 0 : answer === undefined || answer === null;
}

function createAnswerSchema(question) {
  const schema = ANSWER_SCHEMA_FACTORIES[question.kind](question);
  const omitEmptyAnswer = z.transform((answer) => (isEmptyAnswer(answer) ? undefined : answer));
  if (question.required) return z.pipe(omitEmptyAnswer, schema);
  return z.optional(z.pipe(omitEmptyAnswer, z.optional(schema)));
}

const unknownAnswerSchema = z.unknown().check(createCheck(() => false, { code: "invalid" }));

const nonEmptyAnswersSchema = z.unknown().check(
  createCheck((answers) => !Object.values(answers).every(isEmptyAnswer), {
    code: "no_answers",
    message: "Answer at least one question",
  }),
);

/** Validates `{ answers }`, keyed by the ids of `questions`. An empty answer becomes undefined. */
export function createAnswersInputSchema(questions) {
  const shape = Object.fromEntries(
    questions.map((question) => [question.id, createAnswerSchema(question)]),
  );
  return z.object({
    answers: z.pipe(z.catchall(z.object(shape), unknownAnswerSchema), nonEmptyAnswersSchema),
  });
}

/** The media ids in the answers to the photo questions among `questions`. */
export function getPhotoIds(questions, answers) {
  return questions.flatMap(({ id, kind }) => (kind === "photo" ? (answers[id] ?? []) : []));
}

/** The texts and options of `questions`, for language detection and translation. */
export function getQuestionTexts(questions) {
  return questions.flatMap(({ text, options }) => [text, ...options]);
}
