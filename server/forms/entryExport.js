import { EXPORT_BATCH_SIZE, readBatches } from "../lib/downloads.js";
import { formatAnswerCell, formatLocalTimeSql } from "../questions/answerExport.js";
import { listUsedVersions } from "./queries.js";

/**
 * One `{ field, versions }` for each wording of a field. A reworded field gets a second column, so
 * that no answer stands under a question that its sender never saw.
 */
function buildColumns(formVersions) {
  const columnsByKey = new Map();
  for (const { version, fields } of formVersions) {
    for (const field of fields) {
      const key = JSON.stringify([field.id, field.kind, field.text]);
      if (!columnsByKey.has(key)) columnsByKey.set(key, { field, versions: new Set() });
      columnsByKey.get(key).versions.add(version);
    }
  }
  return [...columnsByKey.values()];
}

async function* generateEntryRows(database, form, columns) {
  const fetchBatch = (lastEntry) =>
    database.queryRows(
      `SELECT entry.id, entry.created_at, form_version, answers, state, reply, display_name,
              ${formatLocalTimeSql("entry.created_at")} AS local_sent_time,
              ${formatLocalTimeSql("handled_at")} AS local_handled_time
       FROM visible_form_entries($1) entry JOIN users ON users.id = user_id
       WHERE form_id = $2
         AND (entry.created_at, entry.id) > (coalesce($3::timestamptz, '-infinity'), $4)
       ORDER BY entry.created_at, entry.id LIMIT $5`,
      [form.ownerId, form.id, lastEntry?.createdAt, lastEntry?.id, EXPORT_BATCH_SIZE],
    );
  for await (const entries of readBatches(fetchBatch)) {
    yield entries.map((entry) => [
      entry.displayName,
      entry.localSentTime,
      ...columns.map(({ field, versions }) =>
        versions.has(entry.formVersion) ? formatAnswerCell(field, entry.answers) : "",
      ),
      entry.state,
      entry.localHandledTime,
      entry.reply,
    ]);
  }
}

/** The CSV content of the entries of `form`, oldest first. */
export async function createEntryExport(database, form) {
  const columns = buildColumns(await listUsedVersions(database, form));
  const fieldTexts = columns.map(({ field }) => field.text);
  return {
    title: form.title,
    header: ["Name", "Sent at", ...fieldTexts, "State", "Handled at", "Reply"],
    rowBatches: generateEntryRows(database, form, columns),
  };
}
