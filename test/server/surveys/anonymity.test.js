import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { flushClosedAnswerBuffers } from "../../../server/surveys/answerBuffer.js";
import { parseCsv } from "../../support/parseCsv.js";
import { startTestServer } from "../../support/testServer.js";
import { answerSurvey, createSurvey, expireSurvey } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

const { queryRow, queryRows } = server.database;
const editor = await server.createUser({ role: "editor" });
const users = await Promise.all(Array.from({ length: 15 }, () => server.createUser()));

const QUESTIONS = [
  { id: "first", kind: "text", text: "First" },
  { id: "second", kind: "text", text: "Second" },
];

/** Creates an anonymous survey that `userCount` users answer in turn, each with "Text <index>". */
async function createAnsweredSurvey(userCount) {
  const survey = await createSurvey(editor, server.everyoneGroupId, {
    anonymous: true,
    questions: QUESTIONS,
  });
  const requestIds = Array.from({ length: userCount }, () => randomUUID());
  for (const [index, id] of requestIds.entries()) {
    const answers = { first: `Text ${index}`, second: `Text ${index}` };
    await users[index].create(`/surveys/${survey.id}/responses`, { id, answers });
  }
  return { ...survey, requestIds };
}

const getResults = async (survey) => (await editor.get(`/surveys/${survey.id}/results`)).body;

/** Every row of every table, the job queue's included, as `{ tableName, content }`. */
async function dumpDatabase() {
  const tables = await queryRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'pgboss')`,
  );
  const rows = [];
  for (const { name } of tables) {
    const text = `SELECT $1::text AS table_name, to_jsonb(stored)::text AS content FROM ${name} stored`;
    rows.push(...(await queryRows(text, [name])));
  }
  return rows;
}

describe("stored rows", () => {
  test("a response has no user id and no time", async () => {
    const survey = await createAnsweredSurvey(6);
    const rows = await queryRows("SELECT * FROM survey_responses WHERE survey_id = $1", [
      survey.id,
    ]);
    assert.deepEqual(
      rows.map(({ id, answers, ...otherColumns }) => otherColumns),
      Array(3).fill({ surveyId: survey.id, userId: null, answeredAt: null }),
    );
  });

  test("a participant's row has no time and no answer", async () => {
    const survey = await createAnsweredSurvey(1);
    const row = await queryRow("SELECT * FROM survey_participants WHERE survey_id = $1", [
      survey.id,
    ]);
    assert.deepEqual(Object.keys(row), ["surveyId", "userId", "requestDigest"]);
  });

  test("the device's id for the write is in no table", async () => {
    const { requestIds } = await createAnsweredSurvey(7);
    const rows = await dumpDatabase();
    const matches = rows.filter(({ content }) => requestIds.some((id) => content.includes(id)));
    assert.deepEqual(matches, []);
  });

  test("only the participants table connects a user with the survey", async () => {
    const survey = await createAnsweredSurvey(7);
    const matches = (await dumpDatabase()).filter(
      ({ content }) => content.includes(survey.id) && users.some(({ id }) => content.includes(id)),
    );
    const tableNames = new Set(matches.map(({ tableName }) => tableName));
    assert.deepEqual([...tableNames], ["public.survey_participants"]);
  });

  test("no row with answers shares its xmin with a participant's row", async () => {
    await createAnsweredSurvey(10);
    const { count } = await queryRow(
      `SELECT count(*) FROM survey_participants
       WHERE xmin IN (SELECT xmin FROM survey_responses
                      UNION ALL SELECT xmin FROM survey_answer_buffers)`,
    );
    assert.equal(count, 0);
  });

  test("responses share their xmin in batches of three", async () => {
    const survey = await createAnsweredSurvey(10);
    const batches = await queryRows(
      "SELECT count(*) FROM survey_responses WHERE survey_id = $1 GROUP BY xmin::text",
      [survey.id],
    );
    assert.deepEqual(batches, [{ count: 3 }, { count: 3 }]);
  });

  test("the logs hold no user, request id or answer, even of a refused response", async () => {
    const survey = await createAnsweredSurvey(2);
    await users[0].post(`/surveys/${survey.id}/responses`, { answers: { first: "Text again" } });
    const log = server.logLines.join("");
    assert.match(log, /\/surveys\/:id\/responses/);
    const secrets = [users[0].id, users[0].token, survey.id, ...survey.requestIds, "Text "];
    assert.deepEqual(
      secrets.filter((secret) => log.includes(secret)),
      [],
    );
  });
});

// With 30 surveys, a fair shuffle fails one of these tests less than once in 100 million runs.
describe("storage order of six answers", () => {
  const storedOrders = [];

  before(async () => {
    for (let surveyCount = 0; surveyCount < 30; surveyCount += 1) {
      const survey = await createAnsweredSurvey(6);
      storedOrders.push(
        await queryRow(
          `SELECT ARRAY(SELECT answers ->> 'first' FROM survey_responses
                        WHERE survey_id = $1 ORDER BY ctid) AS responses,
                  jsonb_path_query_array(answer_sets, '$[*].first') AS buffer
           FROM survey_answer_buffers WHERE survey_id = $1`,
          [survey.id],
        ),
      );
    }
  });

  function assertBothOutcomesOccur(getOutcome) {
    assert.deepEqual(new Set(storedOrders.map(getOutcome)), new Set([true, false]));
  }

  test("the ctid order of responses is not the order of answering", () => {
    assertBothOutcomesOccur(({ responses }) => responses[0] < responses[1]);
  });

  test("the order in the buffer is not the order of answering", () => {
    assertBothOutcomesOccur(({ buffer }) => buffer[0] < buffer[1]);
  });

  test("the answer that fills the buffer is only sometimes among the new responses", () => {
    assertBothOutcomesOccur(({ responses }) => responses.includes("Text 5"));
  });
});

describe("results", () => {
  test("answers reach the results three at a time, from the sixth on", async () => {
    const survey = await createSurvey(editor, server.everyoneGroupId, { anonymous: true });
    const includedCounts = [];
    for (const user of users.slice(0, 10)) {
      await answerSurvey(user, survey);
      includedCounts.push((await getResults(survey)).questions[0].answerCount);
    }
    assert.deepEqual(includedCounts, [0, 0, 0, 0, 0, 3, 3, 3, 6, 6]);
  });

  test("closing early includes the remaining answers", async () => {
    const survey = await createAnsweredSurvey(7);
    await editor.patch(`/surveys/${survey.id}`, { state: "closed" });
    assert.equal((await getResults(survey)).includedCount, 7);
  });

  test("the remaining answers are included once closesAt passes, without a job", async () => {
    const survey = await createAnsweredSurvey(3);
    await expireSurvey(server, survey);
    const results = await Promise.all([getResults(survey), getResults(survey)]);
    assert.deepEqual(
      results.map(({ includedCount }) => includedCount),
      [3, 3],
    );
  });

  test("two answers are counted but never shown", async () => {
    const survey = await createAnsweredSurvey(2);
    await expireSurvey(server, survey);
    const { responseCount, includedCount } = await getResults(survey);
    assert.deepEqual([responseCount, includedCount], [2, 0]);
  });

  test("the scheduled flush empties only the buffers of closed surveys", async () => {
    const openSurvey = await createAnsweredSurvey(1);
    const closedSurvey = await createAnsweredSurvey(1);
    await expireSurvey(server, closedSurvey);
    await flushClosedAnswerBuffers(server.database);
    const buffers = await queryRows(
      "SELECT survey_id FROM survey_answer_buffers WHERE survey_id = ANY($1)",
      [[openSurvey.id, closedSurvey.id]],
    );
    assert.deepEqual(buffers, [{ surveyId: openSurvey.id }]);
  });

  test("neither id nor position links one person's texts across questions", async () => {
    const { questions } = await getResults(await createAnsweredSurvey(15));
    const [firstTexts, secondTexts] = questions.map(({ texts }) => texts.map(({ text }) => text));
    assert.notDeepEqual(firstTexts, secondTexts);
    assert.equal(new Set(questions.flatMap(({ texts }) => texts.map(({ id }) => id))).size, 24);
  });

  test("the export shuffles the texts of each question separately", async () => {
    const survey = await createAnsweredSurvey(15);
    const rows = parseCsv((await editor.get(`/surveys/${survey.id}/results.csv`)).body);
    const getTexts = (question) => rows.filter((row) => row[0] === question).map((row) => row[1]);
    assert.notDeepEqual(getTexts("First"), getTexts("Second"));
    assert.deepEqual(getTexts("First").sort(), getTexts("Second").sort());
  });
});

describe("concurrency", () => {
  test("one person answering from two devices at once stores one answer", async () => {
    const survey = await createAnsweredSurvey(0);
    const devices = [users[0], await server.createUserSession(users[0])];
    const responses = await Promise.all(
      devices.map((device) =>
        device.post(`/surveys/${survey.id}/responses`, {
          id: randomUUID(),
          answers: { first: "A" },
        }),
      ),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
    assert.deepEqual(
      await queryRows("SELECT * FROM survey_answer_buffers WHERE survey_id = $1", [survey.id]),
      [{ surveyId: survey.id, answerSets: [{ first: "A" }] }],
    );
  });

  test("simultaneous answers of different people are all kept", async () => {
    const survey = await createSurvey(editor, server.everyoneGroupId, { anonymous: true });
    await Promise.all(users.map((user) => answerSurvey(user, survey)));
    await expireSurvey(server, survey);
    assert.equal((await getResults(survey)).includedCount, users.length);
  });
});
