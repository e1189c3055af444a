import { SCALE_VALUES } from "../../common/questions.js";

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

const keepListed = (answer, values) =>
  Array.isArray(answer) ? answer.filter((value) => values.includes(value)) : [];

/** By kind: returns the part of a saved answer that the question's input can show. */
const ANSWER_RESTORERS = {
  single: (answer, { options }) => (options.includes(answer) ? answer : null),
  multi: (answer, { options }) => keepListed(answer, options),
  scale: (answer) => (SCALE_VALUES.includes(answer) ? answer : null),
  text: (answer) => (typeof answer === "string" ? answer : ""),
  date: (answer) => (typeof answer === "string" && ISO_DATE.test(answer) ? answer : null),
  number: (answer) => (["number", "string"].includes(typeof answer) ? answer : null),
  photo: (answer, { photoIds }) => keepListed(answer, photoIds),
};

/**
 * The initial value of each of `questions`. `savedAnswers` may belong to an earlier version of a
 * form, so what no longer fits is left out. `photoIds` are the photos still on the device.
 */
export function restoreAnswers(questions, savedAnswers = {}, photoIds = []) {
  return Object.fromEntries(
    questions.map(({ id, kind, options }) => [
      id,
      ANSWER_RESTORERS[kind](savedAnswers[id], { options, photoIds }),
    ]),
  );
}

/** An empty question for the builder. */
export function createBlankQuestion(id, kind) {
  return { id, kind, text: "", options: ["", ""], required: true };
}
