import * as z from "zod/mini";
import { languageSchema, parseInput } from "../../common/validation.js";
import { sendCsv } from "../lib/csv.js";

const exportQuerySchema = z.object({ language: z.optional(languageSchema) });

/** The SQL expression that formats the timestamp `column` in the company's time zone. */
export function formatLocalTimeSql(column) {
  return `to_char(${column} AT TIME ZONE (SELECT time_zone FROM companies), 'YYYY-MM-DD HH24:MI')`;
}

/** The cell for the answer to `question` in `answers`. A list has one item on each line. */
export function formatAnswerCell(question, answers) {
  const answer = answers[question.id] ?? "";
  if (!Array.isArray(answer)) return answer;
  return answer.map((item) => (question.kind === "photo" ? `/media/${item}` : item)).join("\n");
}

/** Streams `{ header, rowBatches }` as `title`.csv, for `?language=` or else the user's language. */
export function sendAnswerExport(request, response, { title, header, rowBatches }) {
  const { language = request.user.language } = parseInput(exportQuerySchema, request.query);
  return sendCsv(response, { fileName: `${title}.csv`, language, header, rowBatches });
}
