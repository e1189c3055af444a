import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";
import { parseCsv } from "../../support/parseCsv.js";
import { startTestServer } from "../../support/testServer.js";
import { answerSurvey, buildSurveyInput, createSurvey, expireSurvey } from "./fixtures.js";

const server = await startTestServer();
after(() => server.stop());

const editor = await server.createUser({ role: "editor" });
const employee = await server.createUser({ displayName: "Zoë Martin" });
const colleague = await server.createUser({ displayName: "Jörg Maier" });

const createOwnSurvey = (overrides) => createSurvey(editor, server.everyoneGroupId, overrides);
const patchSurvey = (survey, changes) => editor.patch(`/surveys/${survey.id}`, changes);
const getResults = async (user, survey) => (await user.get(`/surveys/${survey.id}/results`)).body;
const getOutcome = ({ status, body }) => [status, body.code];

function postResponse(user, survey, body) {
  return user.post(`/surveys/${survey.id}/responses`, { answers: { shift: "Early" }, ...body });
}

describe("lifecycle", () => {
  test("a survey without a state is a draft that its audience cannot see", async () => {
    const survey = await createOwnSurvey({ state: undefined });
    assert.equal(survey.state, "draft");
    assert.equal((await employee.get(`/surveys/${survey.id}`)).status, 404);
  });

  test("a question without an id gets one", async () => {
    const survey = await createOwnSurvey({ questions: [{ kind: "scale", text: "Mood?" }] });
    assert.match(survey.questions[0].id, /^[0-9a-f-]{36}$/);
  });

  test("a survey cannot open with a closing time in the past", async () => {
    const survey = await createOwnSurvey({ state: "draft", closesAt: "2020-01-01T00:00:00Z" });
    const { body } = await patchSurvey(survey, { state: "open" });
    assert.equal(body.fields.closesAt.code, "closing_time_passed");
  });

  for (const changes of [
    { anonymous: true },
    { questions: [{ kind: "text", text: "Other" }] },
    { state: "draft" },
  ]) {
    test(`an open survey refuses a change of ${Object.keys(changes)}`, async () => {
      const response = await patchSurvey(await createOwnSurvey(), changes);
      assert.deepEqual(getOutcome(response), [409, "survey_frozen"]);
    });
  }

  test("repeating the request that opened a draft succeeds", async () => {
    const survey = await createOwnSurvey({ state: "draft" });
    const changes = buildSurveyInput(server.everyoneGroupId, { anonymous: true });
    await patchSurvey(survey, changes);
    assert.equal((await patchSurvey(survey, changes)).status, 200);
  });

  test("a survey reads as closed once closesAt has passed", async () => {
    const survey = await createOwnSurvey();
    await expireSurvey(server, survey);
    assert.equal((await employee.get(`/surveys/${survey.id}`)).body.state, "closed");
  });

  test("a survey that was closed early cannot be reopened", async () => {
    const survey = await createOwnSurvey();
    await patchSurvey(survey, { state: "closed" });
    const response = await patchSurvey(survey, { closesAt: survey.closesAt });
    assert.deepEqual(getOutcome(response), [409, "survey_closed"]);
  });

  test("the open list pages by the earliest closing time and omits other states", async () => {
    const group = await server.createGroup();
    const member = await server.createUser({ groupIds: [group.id] });
    for (const year of ["2093", "2091", "2092"]) {
      await createSurvey(editor, group.id, { title: year, closesAt: `${year}-01-01T00:00:00Z` });
    }
    await createSurvey(editor, group.id, { state: "draft" });
    await expireSurvey(server, await createSurvey(editor, group.id));
    const surveys = [];
    let cursor = "";
    while (cursor !== null) {
      const { body } = await member.get(`/surveys?state=open&limit=2&after=${cursor}`);
      surveys.push(...body.items.filter((survey) => survey.audienceGroupIds[0] === group.id));
      cursor = body.next;
    }
    assert.deepEqual(
      surveys.map(({ title }) => title),
      ["2091", "2092", "2093"],
    );
  });
});

describe("responses", () => {
  test("a response marks the survey as answered for its sender alone", async () => {
    const survey = await createOwnSurvey();
    assert.deepEqual(await answerSurvey(employee, survey), { answered: true });
    assert.equal((await employee.get(`/surveys/${survey.id}`)).body.answered, true);
    assert.equal((await colleague.get(`/surveys/${survey.id}`)).body.answered, false);
  });

  test("a second response is refused", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey);
    assert.deepEqual(getOutcome(await postResponse(employee, survey)), [409, "survey_answered"]);
  });

  test("a repeated request id succeeds and stores nothing twice", async () => {
    const survey = await createOwnSurvey();
    const id = randomUUID();
    await postResponse(employee, survey, { id });
    assert.equal((await postResponse(employee, survey, { id })).status, 201);
    assert.equal((await getResults(editor, survey)).includedCount, 1);
  });

  test("another person's request id is refused", async () => {
    const survey = await createOwnSurvey();
    const id = randomUUID();
    await postResponse(employee, survey, { id });
    assert.deepEqual(getOutcome(await postResponse(colleague, survey, { id })), [409, "id_taken"]);
  });

  test("a response after closesAt is refused", async () => {
    const survey = await createOwnSurvey();
    await expireSurvey(server, survey);
    assert.deepEqual(getOutcome(await postResponse(employee, survey)), [409, "survey_closed"]);
  });

  test("the retry of an accepted response reports survey_answered after closing", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey);
    await expireSurvey(server, survey);
    assert.deepEqual(getOutcome(await postResponse(employee, survey)), [409, "survey_answered"]);
  });

  test("answers that do not fit get a 400 that names each field", async () => {
    const answers = { meals: "Soup", rating: 6, unknown: "x" };
    const { status, body } = await postResponse(employee, await createOwnSurvey(), { answers });
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fields).sort(), [
      "answers.meals",
      "answers.rating",
      "answers.shift",
      "answers.unknown",
    ]);
  });

  test("a refused response does not use up the person's one answer", async () => {
    const survey = await createOwnSurvey({ anonymous: true });
    const answers = { shift: "Early", comment: "a\u0000b" };
    assert.equal((await postResponse(employee, survey, { answers })).status, 400);
    assert.equal((await postResponse(employee, survey)).status, 201);
  });
});

describe("results", () => {
  test("results count each option, including those that nobody chose", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey, { meals: ["Salad", "Soup"] });
    await answerSurvey(colleague, survey, { meals: ["Salad"] });
    const { answerCount, totals } = (await getResults(editor, survey)).questions[1];
    assert.equal(answerCount, 2);
    assert.deepEqual(totals, [
      { value: "Soup", count: 1 },
      { value: "Salad", count: 2 },
      { value: "Pasta", count: 0 },
    ]);
  });

  test("a scale's average leaves out those who skipped it", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey, { rating: 5 });
    await answerSurvey(colleague, survey, { rating: 2 });
    await answerSurvey(editor, survey);
    assert.equal((await getResults(editor, survey)).questions[2].average, 3.5);
  });

  test("the response rate keeps a participant who has left the audience", async () => {
    const group = await server.createGroup();
    const member = await server.createUser({ groupIds: [group.id] });
    await server.createUser({ groupIds: [group.id] });
    const survey = await createSurvey(editor, group.id);
    await answerSurvey(member, survey);
    await server.database.queryRows("DELETE FROM group_members WHERE user_id = $1", [member.id]);
    const { responseCount, audienceCount } = await getResults(editor, survey);
    assert.deepEqual([responseCount, audienceCount], [1, 2]);
  });

  test("only editors see who wrote a text in a named survey", async () => {
    const survey = await createOwnSurvey({ showResults: true });
    await answerSurvey(employee, survey, { comment: "More soup" });
    const getPerson = async (user) => (await getResults(user, survey)).questions[3].texts[0].person;
    assert.equal((await getPerson(editor)).id, employee.id);
    assert.equal(await getPerson(colleague), null);
  });

  test("a text carries its own language", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey, { comment: "Nach 22 Uhr ist der Automat meistens leer." });
    assert.equal((await getResults(editor, survey)).questions[3].texts[0].language, "de");
  });

  test("texts page without gaps or repeats", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey, { comment: "A" });
    await answerSurvey(colleague, survey, { comment: "B" });
    await answerSurvey(editor, survey, { comment: "C" });
    const path = `/surveys/${survey.id}/texts?questionId=comment&limit=2`;
    const firstPage = (await editor.get(path)).body;
    const lastPage = (await editor.get(`${path}&after=${firstPage.next}`)).body;
    const texts = [...firstPage.items, ...lastPage.items].map(({ text }) => text);
    assert.deepEqual(texts.sort(), ["A", "B", "C"]);
  });

  test("the export of a named survey has a row for each person", async () => {
    const survey = await createOwnSurvey();
    await answerSurvey(employee, survey, { meals: ["Soup", "Pasta"], rating: 4 });
    const [, [name, , ...answers]] = parseCsv(
      (await editor.get(`/surveys/${survey.id}/results.csv`)).body,
    );
    assert.deepEqual([name, ...answers], ["Zoë Martin", "Early", "Soup\nPasta", "4", ""]);
  });

  for (const anonymous of [false, true]) {
    test(`an export of several batches has each text once (anonymous: ${anonymous})`, async () => {
      const survey = await createOwnSurvey({ anonymous });
      await server.database.queryRows(
        `INSERT INTO survey_responses (survey_id, user_id, answered_at, answers)
         SELECT $1, $2, $3, jsonb_build_object('comment', 'Text ' || number)
         FROM generate_series(1, 1200) number`,
        anonymous ? [survey.id, null, null] : [survey.id, employee.id, new Date()],
      );
      const { body } = await editor.get(`/surveys/${survey.id}/results.csv`);
      const texts = parseCsv(body)
        .flat()
        .filter((cell) => cell.startsWith("Text "));
      assert.deepEqual([texts.length, new Set(texts).size], [1200, 1200]);
    });
  }
});
