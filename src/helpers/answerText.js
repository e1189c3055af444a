import { formatDecimal } from "../../common/decimals";
import { isEmptyAnswer, SCALE_VALUES } from "../../common/questions";
import { getLocale } from "../libs/i18n";
import { formatDate, formatNumber } from "./format";

const FORMATTERS_BY_KIND = {
  single: (answer, getText) => getText(answer),
  multi: (answer, getText) => answer.map(getText).join(", "),
  scale: (answer) => `${formatNumber(answer)} / ${formatNumber(SCALE_VALUES.length)}`,
  text: (answer) => answer,
  date: (answer) => formatDate(answer),
  number: (answer) => formatDecimal(answer, getLocale()),
};

/** The text of `answer` to any `question` but a photo. `getText` translates an option. */
export function formatAnswer(question, answer, getText = (text) => text) {
  return FORMATTERS_BY_KIND[question.kind](answer, getText);
}

/** One line of text for each of `answers`, in the order of `questions`, without photos. */
export function formatAnswerLines(questions, answers) {
  return questions
    .filter(({ id, kind }) => kind !== "photo" && !isEmptyAnswer(answers[id]))
    .map((question) => formatAnswer(question, answers[question.id]));
}
