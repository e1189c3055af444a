import assert from "node:assert/strict";
import path from "node:path";
import { after, test } from "node:test";
import { createLocalTranslator } from "../../../server/translation/engine/localTranslator.js";
import {
  GENERATED_MODEL_FILES,
  GENERATED_OUTPUT,
  writeGeneratedModel,
} from "../../support/generatedModel.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";
import { requestTranslation, UNAVAILABLE_BODY } from "./fixtures.js";

// These tests run the production engine on generated weights. They say nothing about quality.

const modelsDirectory = await createTemporaryDirectory(after);
const installModel = (modelName, files) =>
  writeGeneratedModel(path.join(modelsDirectory, modelName), files);
await installModel("de-en");
await installModel("en-tr");

function startTranslator(context, { limits, onLogEntry } = {}) {
  const logEntries = [];
  const logger = {
    info(entry) {
      logEntries.push(entry);
      onLogEntry?.(entry, logEntries.length - 1);
    },
  };
  const translator = createLocalTranslator({ modelsDirectory, logger, limits });
  context.after(translator.stop);

  async function translateText(text, overrides) {
    const [translation] = await translator.translateTexts([text], {
      format: "text",
      sourceLanguage: "de",
      targetLanguage: "en",
      mentionedNames: [],
      scheduling: { isBackground: false },
      ...overrides,
    });
    return translation;
  }

  const listStopReasons = () => logEntries.flatMap((entry) => entry.reason ?? []);
  return { translator, translateText, listStopReasons };
}

test("the engine decodes every sentence of a long text", async (context) => {
  const { translateText } = startTranslator(context);
  const actual = await translateText("Die Kantine bleibt geschlossen.\n".repeat(200));
  assert.equal(actual, `${GENERATED_OUTPUT}\n`.repeat(200));
});

test("markup, links, mentions, numbers and emoji survive a model that drops them", async (context) => {
  const { translateText } = startTranslator(context);
  const createHtml = (text) =>
    `<p><span data-type="mention">@Ana Pop</span> ${text} 14:30 👍🏽</p>` +
    `<ul><li><a href="https://example.com">${text}</a> https://example.com/a_b</li></ul>`;
  assert.equal(
    await translateText(createHtml("Hallo"), { format: "html" }),
    createHtml(GENERATED_OUTPUT),
  );
});

test("a pair without English passes through two models", async (context) => {
  const { translateText } = startTranslator(context);
  assert.equal(await translateText("Guten Morgen", { targetLanguage: "tr" }), GENERATED_OUTPUT);
});

test("a model with separate source and target vocabularies loads", async (context) => {
  const { vocab, ...files } = GENERATED_MODEL_FILES;
  await installModel("uk-en", { ...files, srcVocab: vocab, trgVocab: vocab });
  const { translateText } = startTranslator(context);
  assert.equal(await translateText("Добрий ранок", { sourceLanguage: "uk" }), GENERATED_OUTPUT);
});

test("an evicted model loads again", async (context) => {
  const { translateText } = startTranslator(context);
  for (const sourceLanguage of ["de", "es", "fr", "it", "de"]) {
    await installModel(`${sourceLanguage}-en`);
    assert.equal(await translateText("Guten Morgen", { sourceLanguage }), GENERATED_OUTPUT);
  }
});

test("a missing model works once it is installed, without a restart", async (context) => {
  const { translateText } = startTranslator(context);
  await assert.rejects(translateText("Dzień dobry", { sourceLanguage: "pl" }), {
    code: "model_missing",
  });
  await installModel("pl-en");
  assert.equal(await translateText("Dzień dobry", { sourceLanguage: "pl" }), GENERATED_OUTPUT);
});

test("a corrupt model fails only its own request", async (context) => {
  await installModel("ro-en", { ...GENERATED_MODEL_FILES, model: Buffer.alloc(1024) });
  const { translateText } = startTranslator(context);
  await assert.rejects(translateText("Bună ziua", { sourceLanguage: "ro" }), {
    code: "engine_exited",
  });
  assert.equal(await translateText("Guten Morgen"), GENERATED_OUTPUT);
});

test("killing the engine mid-request gives the error, and the next request works", async (context) => {
  function killFirstEngine({ enginePid }, entryIndex) {
    // setImmediate runs after the batch has been sent to the new process.
    if (entryIndex === 0) setImmediate(() => process.kill(enginePid, "SIGKILL"));
  }
  const { translator } = startTranslator(context, { onLogEntry: killFirstEngine });
  const server = await startTestServer({ translator });
  context.after(() => server.stop());
  const user = await server.createUser();
  assert.deepEqual((await requestTranslation(user, "Guten Morgen")).body, UNAVAILABLE_BODY);
  assert.equal((await requestTranslation(user, "Guten Morgen")).body.text, GENERATED_OUTPUT);
});

test("a batch that exceeds batchTimeoutMs is rejected", async (context) => {
  const { translateText } = startTranslator(context, { limits: { batchTimeoutMs: 0 } });
  await assert.rejects(translateText("Guten Morgen"), { code: "engine_timeout" });
});

test("an engine above maxResidentBytes stops after it has answered", async (context) => {
  const { translateText, listStopReasons } = startTranslator(context, {
    limits: { maxResidentBytes: 1 },
  });
  assert.equal(await translateText("Guten Morgen"), GENERATED_OUTPUT);
  assert.deepEqual(listStopReasons(), ["memory_limit"]);
});

test("an engine stops after idleTimeoutMs", async (context) => {
  const { translateText, listStopReasons } = startTranslator(context, {
    limits: { idleTimeoutMs: 0 },
  });
  await translateText("Guten Morgen");
  assert.equal(await waitUntil(() => listStopReasons()[0]), "idle_timeout");
});

test("the language list gives each direction separately", async (context) => {
  const languages = await startTranslator(context).translator.listLanguages();
  assert.deepEqual(
    languages.filter(({ code }) => ["de", "tr", "vi"].includes(code)),
    [
      { code: "de", isSource: true, isTarget: false },
      { code: "tr", isSource: false, isTarget: true },
      { code: "vi", isSource: false, isTarget: false },
    ],
  );
});

test("no language is ready when the models directory does not exist", async () => {
  const translator = createLocalTranslator({
    modelsDirectory: path.join(modelsDirectory, "absent"),
  });
  const languages = await translator.listLanguages();
  assert.deepEqual(
    languages.filter(({ isSource, isTarget }) => isSource || isTarget),
    [],
  );
});
