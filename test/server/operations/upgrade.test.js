import assert from "node:assert/strict";
import { test } from "node:test";
import { runner } from "node-pg-migrate";
import { insertUser } from "../../../dev/users.js";
import { connectDatabase, migrateDatabase } from "../../../server/lib/database.js";
import { createLogger } from "../../../server/lib/logger.js";
import { selectTexts } from "../../../server/surveys/results.js";
import { createTestDatabase } from "../../support/database.js";
import { SURVEY_QUESTIONS } from "../surveys/fixtures.js";

const FIRST_RELEASE_MIGRATION_COUNT = 15;
const logger = createLogger("silent");

async function createFirstReleaseDatabase(context) {
  const { url, drop } = await createTestDatabase();
  const database = connectDatabase(url, logger);
  context.after(() => database.close().then(drop));
  await runner({
    databaseUrl: url,
    dir: "server/migrations",
    direction: "up",
    count: FIRST_RELEASE_MIGRATION_COUNT,
    migrationsTable: "migrations",
    log() {},
  });
  await database.queryRows(
    "INSERT INTO companies (name, default_language, time_zone) VALUES ('Acme', 'en', 'UTC')",
  );
  return { url, database };
}

test("survey texts that release 1.0.0 stored are listed after the upgrade", async (context) => {
  const { url, database } = await createFirstReleaseDatabase(context);
  const author = await insertUser(database, {
    username: "anna",
    displayName: "Anna",
    role: "editor",
    passwordHash: "",
    groupIds: [],
  });
  const { id: surveyId } = await database.queryRow(
    `INSERT INTO surveys (id, author_id, title, description, language, questions, audience_group_ids,
                          closes_at, anonymous, show_results, is_draft)
     VALUES (gen_random_uuid(), $1, 'Canteen', '', 'en', $2, '{}', now(), true, false, false)
     RETURNING id`,
    [author.id, JSON.stringify(SURVEY_QUESTIONS)],
  );
  await database.queryRows(
    "INSERT INTO survey_responses (survey_id, answers) SELECT $1, jsonb_array_elements($2)",
    [surveyId, JSON.stringify([{ comment: "Soup" }, { shift: "Late" }, { comment: "Tea" }])],
  );

  await migrateDatabase(url, logger);

  const texts = await selectTexts(database, { surveyId, questionId: "comment", limit: 10 });
  assert.deepEqual(texts.map(({ text }) => text).sort(), ["Soup", "Tea"]);
});
