import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { MAX_TRANSLATION_LENGTH } from "../../../common/translation.js";
import { createCachedTranslator } from "../../../server/translation/cachedTranslator.js";
import {
  deleteExpiredTranslations,
  deleteTranslations,
} from "../../../server/translation/queries.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { createNewsFixture } from "../news/fixtures.js";
import { createUniqueText, requestTranslation, UNAVAILABLE_BODY } from "./fixtures.js";

const OPTIONS = { format: "text", sourceLanguage: "de", targetLanguage: "en", mentionedNames: [] };

const server = await startTestServer();
const { database, translator } = server;
const user = await server.createUser();
after(() => server.stop());
afterEach(() => (translator.beforeTranslate = undefined));

const listCalls = (text) => translator.calls.filter((call) => call.texts.includes(text));

async function countCachedRows(text) {
  const sql = "SELECT count(*) FROM translations WHERE strpos(text, $1) > 0";
  return (await database.queryRow(sql, [text])).count;
}

async function createExpiredTranslation() {
  const text = createUniqueText();
  await requestTranslation(user, text);
  await database.queryRows("UPDATE translations SET expires_at = 'yesterday' WHERE text = $1", [
    `[en] ${text}`,
  ]);
  return text;
}

/** Blocks the calls of `standIn` until the returned function is called. */
function blockTranslator(standIn) {
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  standIn.beforeTranslate = () => unblocked;
  return unblock;
}

test("a minimal request detects the source language and ignores the target's region", async () => {
  const text = "Die Kantine bleibt am Freitag geschlossen.";
  const { body } = await user.post("/translate", { text, targetLanguage: "en-GB" });
  assert.deepEqual(body, { text: `[en] ${text}`, sourceLanguage: "de" });
});

test("text in the target language is returned unchanged", async () => {
  const text = "The canteen is closed on Friday.";
  assert.equal((await user.post("/translate", { text, targetLanguage: "en" })).body.text, text);
});

test("a second reader is answered from the cache", async () => {
  const text = createUniqueText();
  await requestTranslation(user, text);
  const { body } = await requestTranslation(await server.createUser(), text);
  assert.equal(body.text, `[en] ${text}`);
  assert.equal(listCalls(text).length, 1);
});

for (const overrides of [
  { targetLanguage: "tr" },
  { sourceLanguage: "nl" },
  { format: "html" },
  { mentionedNames: ["Ana Pop"] },
]) {
  test(`the cache key covers ${Object.keys(overrides)}`, async () => {
    const text = `${createUniqueText()} @Ana Pop`;
    await requestTranslation(user, text);
    await requestTranslation(user, text, overrides);
    assert.equal(listCalls(text).length, 2);
  });
}

test("a thousand simultaneous requests cause one translation", async () => {
  const text = createUniqueText();
  const responses = await Promise.all(
    Array.from({ length: 1000 }, () => requestTranslation(user, text)),
  );
  assert.ok(responses.every((response) => response.body.text === `[en] ${text}`));
  assert.equal(listCalls(text).length, 1);
});

test("a reader who joins background work raises its priority", async () => {
  const text = createUniqueText();
  const { translateTexts } = createCachedTranslator(database, translator);
  await Promise.all([
    translateTexts([text], { ...OPTIONS, isBackground: true }),
    translateTexts([text], OPTIONS),
  ]);
  assert.deepEqual(
    listCalls(text).map((call) => call.scheduling),
    [{ isBackground: false }],
  );
});

test("a batch translates each uncached text once and keeps the order", async () => {
  const [cachedText, newText] = [createUniqueText(), createUniqueText()];
  await requestTranslation(user, cachedText);
  const texts = [newText, cachedText, newText];
  const { body } = await user.post("/translate/batch", { ...OPTIONS, texts });
  assert.deepEqual(
    body.texts,
    texts.map((text) => `[en] ${text}`),
  );
  assert.deepEqual(translator.calls.at(-1).texts, [newText]);
});

test("a failure answers 503 and is not cached", async () => {
  const text = createUniqueText();
  translator.beforeTranslate = () => Promise.reject(new Error("Engine failed"));
  const { status, body } = await requestTranslation(user, text);
  assert.deepEqual({ status, body }, { status: 503, body: UNAVAILABLE_BODY });
  translator.beforeTranslate = undefined;
  assert.equal((await requestTranslation(user, text)).body.text, `[en] ${text}`);
});

test("a failure's log entry holds no text", async () => {
  const text = createUniqueText();
  translator.beforeTranslate = () => Promise.reject(new Error(`Cannot decode ${text}`));
  await requestTranslation(user, text);
  assert.ok(!server.logLines.join().includes(text));
});

test("a timeout answers 503 while the translation continues into the cache", async (context) => {
  const timeoutServer = await startTestServer({ settings: { translationTimeoutMs: 1 } });
  context.after(() => timeoutServer.stop());
  const unblock = blockTranslator(timeoutServer.translator);
  const { body } = await requestTranslation(await timeoutServer.createUser(), "Guten Morgen");
  assert.deepEqual(body, UNAVAILABLE_BODY);
  unblock();
  const row = await waitUntil(() =>
    timeoutServer.database.queryRow("SELECT text FROM translations WHERE expires_at > now()"),
  );
  assert.equal(row.text, "[en] Guten Morgen");
});

test("the translator's HTML output is sanitized", async (context) => {
  context.mock.method(translator, "translateTexts", () => [
    '<p onclick="run()">Hello<script>run()</script></p>',
  ]);
  const { body } = await requestTranslation(user, createUniqueText(), { format: "html" });
  assert.equal(body.text, "<p>Hello</p>");
});

test("the translator receives well-formed HTML", async () => {
  await requestTranslation(user, "<p><em>Hallo<script>run()</script>", { format: "html" });
  assert.deepEqual(translator.calls.at(-1).texts, ["<p><em>Hallo</em></p>"]);
});

test("an expired entry is translated again", async () => {
  const text = await createExpiredTranslation();
  await requestTranslation(user, text);
  assert.equal(listCalls(text).length, 2);
});

test("the cleanup deletes expired entries only", async () => {
  const [expiredText, currentText] = [await createExpiredTranslation(), createUniqueText()];
  await requestTranslation(user, currentText);
  await deleteExpiredTranslations(database);
  assert.deepEqual(
    [await countCachedRows(expiredText), await countCachedRows(currentText)],
    [0, 1],
  );
});

test("deleteTranslations removes a text in every language", async () => {
  const text = createUniqueText();
  await requestTranslation(user, text);
  await requestTranslation(user, text, { sourceLanguage: "nl", targetLanguage: "tr" });
  await deleteTranslations(database, [text, null]);
  assert.equal(await countCachedRows(text), 0);
});

test("a published post is translated ahead into its audience's languages only", async () => {
  const { group, createPost } = await createNewsFixture(server);
  await server.createUser({ groupIds: [group.id], preferredLanguage: "tr-TR" });
  await server.createUser({ groupIds: [group.id], preferredLanguage: "de" });
  await server.createUser({ preferredLanguage: "pl" });
  const bodyText = "Die Kantine öffnet ab Montag schon um sechs Uhr.";
  const post = await createPost({ title: "Neue Öffnungszeiten", bodyHtml: `<p>${bodyText}</p>` });
  await waitUntil(() => countCachedRows(`[tr] ${bodyText}`));
  await requestTranslation(user, post.bodyHtml, { format: "html", targetLanguage: "tr" });
  await requestTranslation(user, post.title, { targetLanguage: "tr" });
  for (const text of [post.title, post.bodyHtml]) {
    assert.deepEqual(
      listCalls(text).map((call) => call.targetLanguage),
      ["en", "tr"],
    );
  }
});

for (const [description, overrides] of [
  ["empty text", { text: "" }],
  ["text with NUL", { text: "a\0b" }],
  ["text that is not a string", { text: 5 }],
  ["text above the limit", { text: "a".repeat(MAX_TRANSLATION_LENGTH + 1) }],
  ["a missing target language", { targetLanguage: undefined }],
  ["a path as source language", { sourceLanguage: "../de" }],
  ["an unknown format", { format: "markdown" }],
]) {
  test(`${description} answers 400`, async () => {
    assert.equal((await requestTranslation(user, "Hallo", overrides)).status, 400);
  });
}

for (const [description, texts] of [
  ["that is not a list", "Hallo"],
  ["above the total limit", ["a".repeat(MAX_TRANSLATION_LENGTH), "b"]],
]) {
  test(`a batch ${description} answers 400`, async () => {
    assert.equal((await user.post("/translate/batch", { ...OPTIONS, texts })).status, 400);
  });
}

test("a text that is deleted while it is being translated is not cached", async () => {
  const text = createUniqueText();
  const unblock = blockTranslator(translator);
  const pendingResponse = requestTranslation(user, text);
  await waitUntil(() => listCalls(text).length > 0);
  await deleteTranslations(database, [text]);
  unblock();
  assert.equal((await pendingResponse).status, 200);
  assert.equal(await countCachedRows(text), 0);
});
