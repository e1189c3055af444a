import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { parseDecimal } from "../../common/decimals.js";
import {
  createAnswersInputSchema,
  createQuestionsSchema,
  FORM_QUESTION_KINDS,
  SURVEY_QUESTION_KINDS,
} from "../../common/questions.js";
import { validateInput } from "../../common/validation.js";

const PROPERTY_OPTIONS = { seed: 2027 };
const OPTIONS = ["A", "B", "C"];

const getErrorCodes = ({ fields = {} }) =>
  Object.fromEntries(Object.entries(fields).map(([path, { code }]) => [path, code]));

function validateAnswer(kind, answer, required = true) {
  const schema = createAnswersInputSchema([{ id: "q", kind, options: OPTIONS, required }]);
  return validateInput(schema, { answers: { q: answer } });
}

describe("questions", () => {
  const validateQuestions = (...questions) =>
    validateInput(
      createQuestionsSchema(SURVEY_QUESTION_KINDS),
      questions.map((question) => ({ kind: "text", text: "Why?", ...question })),
    );

  for (const [name, questions, expected] of [
    [
      "a single choice with one option",
      [{ kind: "single", options: ["A"] }],
      { "0.options": "too_few_options" },
    ],
    [
      "a repeated option",
      [{ kind: "multi", options: ["A", " A "] }],
      { "0.options.1": "repeated" },
    ],
    ["a repeated id", [{ id: "q" }, { id: "q" }], { "1.id": "repeated" }],
    ["an id that every object inherits", [{ id: "constructor" }], { "0.id": "invalid" }],
    ["a form's kind in a survey", [{ kind: "photo" }], { "0.kind": "invalid" }],
  ]) {
    test(`${name} is refused`, () => {
      assert.deepEqual(getErrorCodes(validateQuestions(...questions)), expected);
    });
  }

  test("the options of a kind without options are dropped", () => {
    assert.deepEqual(validateQuestions({ options: ["", ""] }).data[0].options, []);
  });

  test("no JSON value makes the validation throw", () => {
    const schema = createQuestionsSchema(FORM_QUESTION_KINDS);
    const question = fc.record({
      kind: fc.constantFrom(...FORM_QUESTION_KINDS),
      id: fc.jsonValue(),
      options: fc.jsonValue(),
    });
    const isRefused = (questions) => "fields" in validateInput(schema, questions);
    fc.assert(
      fc.property(fc.array(fc.oneof(question, fc.jsonValue())), isRefused),
      PROPERTY_OPTIONS,
    );
  });
});

describe("answers", () => {
  for (const [kind, answer] of [
    ["single", "D"],
    ["single", ["A"]],
    ["multi", "A"],
    ["multi", ["A", "D"]],
    ["scale", 0],
    ["scale", 2.5],
    ["scale", "3"],
    ["text", 7],
    ["date", "2027-02-29"],
    ["number", "1"],
    ["photo", "photo.jpg"],
  ]) {
    test(`${JSON.stringify(answer)} does not fit the kind ${kind}`, () => {
      assert.deepEqual(getErrorCodes(validateAnswer(kind, answer)), { "answers.q": "invalid" });
    });
  }

  test("a required question of any kind refuses every form of an empty answer", () => {
    for (const kind of FORM_QUESTION_KINDS) {
      for (const answer of [undefined, null, " ", []]) {
        assert.deepEqual(getErrorCodes(validateAnswer(kind, answer)), { "answers.q": "required" });
      }
    }
  });

  test("at least one of the optional questions needs an answer", () => {
    assert.deepEqual(getErrorCodes(validateAnswer("text", "", false)), { answers: "no_answers" });
  });

  test("a multiple choice is stored without repeats, in the order of the options", () => {
    assert.deepEqual(validateAnswer("multi", ["C", "A", "C"]).data.answers.q, ["A", "C"]);
  });

  test("any JSON value is either accepted or refused under the question's path", () => {
    const hasOnlyQuestionErrors = (kind, answer) =>
      Object.keys(getErrorCodes(validateAnswer(kind, answer))).every((path) =>
        path.startsWith("answers.q"),
      );
    fc.assert(
      fc.property(fc.constantFrom(...FORM_QUESTION_KINDS), fc.jsonValue(), hasOnlyQuestionErrors),
      PROPERTY_OPTIONS,
    );
  });
});

describe("typed numbers", () => {
  for (const [text, locale, expected] of [
    ["1,5", "en", 1.5],
    ["1.5", "de", 1.5],
    ["1,500", "en", 1500],
    ["1,500", "de", 1.5],
    ["1.500,25", "de", 1500.25],
    ["-1 500,5", "fr", -1500.5],
    ["١٢٫٥", "ar", 12.5],
    ["1,2,3", "en", undefined],
    ["12 kg", "en", undefined],
  ]) {
    test(`"${text}" in ${locale} is ${expected}`, () => {
      assert.equal(parseDecimal(text, locale), expected);
    });
  }
});
