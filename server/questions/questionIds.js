import { randomUUID } from "node:crypto";

/** Gives each of `questions` an id, unless it carries its own. */
export function assignQuestionIds(questions) {
  return questions.map((question) => ({ ...question, id: question.id ?? randomUUID() }));
}
