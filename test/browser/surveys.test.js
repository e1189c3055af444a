import assert from "node:assert/strict";
import { test } from "node:test";
import { answerSurvey, createSurvey, SURVEY_QUESTIONS } from "../server/surveys/fixtures.js";
import { clickButton, expectNoText, expectText, fillField } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

const ANSWERED_NOTICE = "You have answered this survey. Thank you!";

/** A new survey whose audience is its editor and one employee. */
async function createScenario(overrides) {
  const group = await server.createGroup();
  const editor = await server.createUser({ role: "editor", groupIds: [group.id] });
  const employee = await server.createUser({ groupIds: [group.id] });
  const survey = await createSurvey(editor, group.id, overrides);
  return { group, editor, employee, survey, path: `surveys/${survey.id}` };
}

async function sendAnswers(page) {
  await page.getByRole("radio", { name: "Late" }).click();
  await clickButton(page, "Send answers");
}

test("an editor builds, reorders, previews and opens a survey", async () => {
  const editor = await server.createUser({ role: "editor" });
  const group = await server.createGroup("Assembly");
  const page = await openPage({ user: editor, path: "surveys", viewport: "desktop" });
  await clickButton(page, "New survey");
  await fillField(page, "Title", "Summer party");
  await clickButton(page, "Add groups");
  await page.getByRole("checkbox", { name: "Assembly" }).click();
  await clickButton(page, "Done");
  await fillField(page, "Question 1", "Which day?");
  await fillField(page, "Option 1", "Friday");
  await fillField(page, "Option 2", "Saturday");
  await clickButton(page, "Add question");
  await clickButton(page, "Scale from 1 to 5");
  await fillField(page, "Question 2", "How was last year?");
  await clickButton(page, "Move Question 2 up");
  await page.getByRole("radio", { name: "Preview" }).click();
  await page.getByRole("radio", { name: "Saturday" }).click();
  await page.getByRole("radio", { name: "Edit" }).click();
  await clickButton(page, "Open for answers");
  await clickButton(page, "Open now");
  await expectText(page, "The survey is open");

  const [survey] = (await editor.get("/surveys?state=open")).body.items;
  assert.deepEqual(survey.audienceGroupIds, [group.id]);
  assert.deepEqual(
    survey.questions.map(({ kind, text, options }) => [kind, text, options]),
    [
      ["scale", "How was last year?", []],
      ["single", "Which day?", ["Friday", "Saturday"]],
    ],
  );
});

test("the builder marks a repeated option until it is corrected", async () => {
  const { editor, survey } = await createScenario({
    questions: [SURVEY_QUESTIONS[0]],
    state: "draft",
  });
  const page = await openPage({ user: editor, path: `surveys/editor?id=${survey.id}` });
  await fillField(page, "Option 2", "Early");
  await clickButton(page, "Save draft");
  await expectText(page, "This appears twice");
  await fillField(page, "Option 2", "Night");
  await expectNoText(page, "This appears twice");
});

test("a survey that was closed early can be duplicated as a draft", async () => {
  const { editor, survey, path } = await createScenario();
  const page = await openPage({ user: editor, path });
  await clickButton(page, "Actions");
  await clickButton(page, "Close now");
  await expectText(page, "Close this survey?");
  await clickButton(page, "Close now");
  await expectText(page, "This survey is closed");
  await clickButton(page, "Actions");
  await clickButton(page, "Duplicate");
  await clickButton(page, "Save draft");
  await expectText(page, "Draft");
  const [draft] = (await editor.get("/surveys?state=draft")).body.items;
  assert.deepEqual(draft.questions, survey.questions);
});

for (const [anonymous, notice] of [
  [true, /^This survey is anonymous/],
  [false, /^This survey is not anonymous/],
]) {
  test(`a survey says above its first question whether it is anonymous (${anonymous})`, async () => {
    const { employee, path } = await createScenario({ anonymous });
    const page = await openPage({ user: employee, path });
    const noticeBox = await page.getByText(notice).boundingBox();
    const questionBox = await page.getByText("Which shift?").boundingBox();
    assert.ok(noticeBox.y < questionBox.y);
  });
}

test("an answer on one device shows on the person's other device", async () => {
  const { employee, path } = await createScenario({ anonymous: true });
  const phone = await openPage({ user: employee, path });
  const desktop = await openPage({ user: employee, path, viewport: "desktop" });
  await expectText(desktop, "Which shift?");
  await sendAnswers(phone);
  await expectText(phone, ANSWERED_NOTICE);
  await expectText(desktop, ANSWERED_NOTICE);
});

test("the answer action is disabled while the answer is still queued", async () => {
  const { employee } = await createScenario();
  const page = await openPage({ user: employee, path: "surveys" });
  await expectText(page, "Canteen survey");
  await page.context().setOffline(true);
  await clickButton(page, "Answer");
  await sendAnswers(page);
  await expectText(page, "pending");
  await page.getByRole("button", { name: "Send answers", disabled: true }).waitFor();
  await clickButton(page, "Back");
  await page.getByRole("button", { name: "Answer", exact: true, disabled: true }).waitFor();
  await page.context().setOffline(false);
  await expectText(page, "Answered");
});

test("a response whose acknowledgement was lost leaves nothing in the outbox", async () => {
  const { employee, path } = await createScenario({ anonymous: true });
  const page = await openPage({ user: employee, path });
  async function dropAcknowledgement(route) {
    await route.fetch();
    await route.fulfill({ status: 502 });
  }
  await page.route("**/responses", dropAcknowledgement, { times: 1 });
  await Promise.all([
    page.waitForResponse((response) => response.status() === 409),
    sendAnswers(page),
  ]);
  await expectText(page, ANSWERED_NOTICE);
  await page.goto(`${server.url}/app/outbox`);
  await expectText(page, "Everything is sent");
});

test("a translated option is stored under its original text", async () => {
  const { editor, employee, survey, path } = await createScenario({
    title: "Wie zufrieden bist du mit der Kantine in unserem Werk?",
    questions: [{ kind: "single", text: "Schmeckt dir das Essen?", options: ["Immer", "Selten"] }],
  });
  const page = await openPage({ user: employee, path });
  await clickButton(page, "Translate");
  await page.getByRole("radio", { name: "[en] Selten" }).click();
  await clickButton(page, "Send answers");
  await expectText(page, ANSWERED_NOTICE);
  const { body } = await editor.get(`/surveys/${survey.id}/results`);
  assert.deepEqual(body.questions[0].totals[1], { value: "Selten", count: 1 });
});

test("anonymous results show the rate, the charts and why some answers are missing", async () => {
  const { group, editor, survey, path } = await createScenario({ anonymous: true });
  for (let answerCount = 0; answerCount < 6; answerCount += 1) {
    await answerSurvey(await server.createUser({ groupIds: [group.id] }), survey);
  }
  const page = await openPage({ user: editor, path: `${path}/results` });
  await expectText(page, "6 of 8 answered");
  await expectText(page, /^Answers shown: 3 of 6\. So that nobody can be recognised/);
  await expectText(page, "3 · 100%");
});

test("sending scrolls to a required question that has no answer", async () => {
  const { employee, path } = await createScenario();
  const page = await openPage({ user: employee, path });
  await clickButton(page, "Send answers");
  const question = page.getByRole("heading", { name: "Which shift?" });
  await waitUntil(async () => (await question.boundingBox()).y > 0);
});
