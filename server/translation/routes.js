import { ApiError } from "../../common/errors.js";
import {
  batchTranslationInputSchema,
  TRANSLATION_ERRORS,
  translationInputSchema,
} from "../../common/translation.js";
import { parseInput } from "../../common/validation.js";
import { createCachedTranslator } from "./cachedTranslator.js";
import { detectLanguage } from "./detectLanguage.js";
import { deleteExpiredTranslations } from "./queries.js";
import { registerTranslateAhead } from "./translateAhead.js";

export function registerTranslation(app, services) {
  const { database, jobs, logger, translator } = services;
  const cachedTranslator = createCachedTranslator(database, translator);
  registerTranslateAhead(services);
  jobs.register("translation.deleteExpired", () => deleteExpiredTranslations(database), {
    cron: "41 * * * *",
  });

  async function translateForReader(user, texts, options) {
    const sourceLanguage =
      options.sourceLanguage ?? detectLanguage(texts.join("\n"), user.language);
    try {
      return {
        texts: await cachedTranslator.translateTexts(texts, { ...options, sourceLanguage }),
        sourceLanguage,
      };
    } catch (error) {
      logger.warn({ err: error }, "Translation failed");
      throw new ApiError(TRANSLATION_ERRORS.translation_unavailable);
    }
  }

  app.post("/translate", async (request, response) => {
    const { text, ...options } = parseInput(translationInputSchema, request.body);
    const { texts, sourceLanguage } = await translateForReader(request.user, [text], options);
    response.json({ text: texts[0], sourceLanguage });
  });

  app.post("/translate/batch", async (request, response) => {
    const { texts, ...options } = parseInput(batchTranslationInputSchema, request.body);
    response.json(await translateForReader(request.user, texts, { ...options, format: "text" }));
  });
}
