import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { createLogger } from "../../../server/lib/logger.js";
import { createLocalTranslator } from "../../../server/translation/engine/localTranslator.js";
import { listInstalledModelNames } from "../../../server/translation/models.js";
import { createNewsFixture } from "../../server/news/fixtures.js";
import { clickButton, expectNoText, expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const modelsDirectory =
  process.env.MODELS_DIR || fileURLToPath(new URL("../../../models", import.meta.url));
const installedModelNames = await listInstalledModelNames(modelsDirectory);
const { server, openPage } = await startBrowserSuite();

async function assertRoundTrip({ viewport, title, body, expectedTitle, expectedBody }) {
  const { group, createPost } = await createNewsFixture(server);
  const user = await server.createUser({ groupIds: [group.id], preferredLanguage: "en" });
  const post = await createPost({ title, bodyHtml: `<p>${body}</p>` });
  const page = await openPage({ user, viewport, path: `news/${post.id}`, locale: "de-DE" });

  await clickButton(page, "Translate");
  for (const text of [expectedTitle, expectedBody, "Machine translation"])
    await expectText(page, text);
  await expectNoText(page, body);

  await clickButton(page, "Show original");
  for (const text of [title, body]) await expectText(page, text);
  await expectNoText(page, expectedBody);
}

for (const viewport of ["phone", "desktop"]) {
  test(`Translation round trip, flow with the stand-in (${viewport})`, () =>
    assertRoundTrip({
      viewport,
      title: "Neue Parkplätze",
      body: "Hinter der Halle gibt es jetzt mehr Platz.",
      expectedTitle: "[en] Neue Parkplätze",
      expectedBody: "[en] Hinter der Halle gibt es jetzt mehr Platz.",
    }));
}

for (const [modelName, title, body] of [
  ["de-en", "Wichtige Mitteilung", "Die Fabrik bleibt am Freitag wegen des Schnees geschlossen."],
  ["es-en", "Aviso importante", "La fábrica estará cerrada el viernes por la nieve."],
]) {
  const skip = !installedModelNames.includes(modelName) && `MODELS_DIR has no ${modelName} model`;
  test(`Translation round trip with the trained ${modelName} model`, { skip }, async (context) => {
    const translator = createLocalTranslator({ modelsDirectory, logger: createLogger("silent") });
    context.after(translator.stop);
    context.mock.method(server.translator, "translateTexts", translator.translateTexts);
    await assertRoundTrip({
      title,
      body,
      expectedTitle: /^Important \w+/,
      expectedBody: /^The (factory|plant) .*closed.*Friday.*snow/,
    });
  });
}
