import * as z from "zod/mini";
import { defineErrors } from "./errors.js";
import { personSchema } from "./people.js";
import {
  createQuestionsSchema,
  creationShape,
  editorShape,
  getQuestionTexts,
  questionnaireShape,
  questionSchema,
  SURVEY_QUESTION_KINDS,
} from "./questions.js";
import { timestampSchema } from "./validation.js";

export const SURVEY_STATES = ["draft", "open", "closed"];

/** Anonymous answers reach the results in batches of at least this size. */
export const ANONYMOUS_BATCH_SIZE = 3;

export const SURVEY_ERRORS = defineErrors({
  survey_answered: [409, "You have already answered this survey"],
  survey_closed: [409, "This survey is closed"],
  survey_not_open: [409, "This survey is not open yet"],
  survey_frozen: [409, "Questions and anonymity cannot change once a survey is open"],
});

const surveyShape = {
  ...questionnaireShape,
  questions: createQuestionsSchema(SURVEY_QUESTION_KINDS),
  closesAt: timestampSchema,
  anonymous: z.boolean(),
  showResults: z.boolean(),
};

export const surveyInputSchema = z.object({
  ...surveyShape,
  ...creationShape,
  anonymous: z._default(z.boolean(), false),
  showResults: z._default(z.boolean(), false),
  state: z._default(z.enum(["draft", "open"]), "draft"),
});

export const surveyChangesSchema = z.partial(
  z.object({ ...surveyShape, state: z.enum(SURVEY_STATES) }),
);

export const surveyEditorSchema = z.object({ ...surveyShape, ...editorShape });

export const surveySchema = z.looseObject({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  questions: z.array(questionSchema),
  author: personSchema,
  closesAt: z.string(),
  anonymous: z.boolean(),
  state: z.enum(SURVEY_STATES),
  answered: z.boolean(),
  isInAudience: z.boolean(),
  canManage: z.boolean(),
  canSeeResults: z.boolean(),
});

export const surveyTextSchema = z.looseObject({
  id: z.string(),
  text: z.string(),
  person: z.nullable(personSchema),
});

export const surveyResultsSchema = z.looseObject({
  audienceCount: z.number(),
  responseCount: z.number(),
  includedCount: z.number(),
  questions: z.array(
    z.extend(questionSchema, {
      answerCount: z.number(),
      totals: z.array(z.looseObject({ count: z.number() })),
      texts: z.array(surveyTextSchema),
    }),
  ),
});

/** Everything in `survey` that can be translated. */
export function getSurveyTexts(survey) {
  return [survey.title, survey.description, ...getQuestionTexts(survey.questions)];
}

export function canAnswerSurvey(survey) {
  return survey.state === "open" && survey.isInAudience && !survey.answered;
}
