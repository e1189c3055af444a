import pTimeout from "p-timeout";
import { ApiError } from "../../common/errors.js";
import {
  batchTranslationInputSchema,
  TRANSLATION_ERRORS,
  translationInputSchema,
} from "../../common/translation.js";
import { parseInput } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { extractPlainText, sanitizeRichText } from "../lib/richText.js";
import { createCachedTranslator } from "./cachedTranslator.js";
import { detectLanguage } from "./detectLanguage.js";
import { deleteExpiredTranslations } from "./queries.js";
import { registerTranslateAhead } from "./translateAhead.js";

// The work continues after this timeout, so a retry joins it or finds it in the cache.
const RESPONSE_TIMEOUT_MS = 30_000;
const DETECTION_INPUT_LENGTH = 10_000;

function detectSourceLanguage(texts, format, fallbackLanguage) {
  const input = texts.join("\n").slice(0, DETECTION_INPUT_LENGTH);
  const plainText = format === "html" ? extractPlainText(sanitizeRichText(input)) : input;
  return detectLanguage(plainText, fallbackLanguage);
}

export function registerTranslation(app, services) {
  const { database, jobs, logger, settings, translator } = services;
  const timeoutMs = settings.translationTimeoutMs ?? RESPONSE_TIMEOUT_MS;
  const cachedTranslator = createCachedTranslator(database, translator);
  registerTranslateAhead(services, cachedTranslator);
  jobs.register("translation.deleteExpired", () => deleteExpiredTranslations(database), {
    cron: "41 * * * *",
  });

  async function translateForReader(user, texts, options) {
    const sourceLanguage =
      options.sourceLanguage ?? detectSourceLanguage(texts, options.format, user.language);
    try {
      const translation = cachedTranslator.translateTexts(texts, { ...options, sourceLanguage });
      return { texts: await pTimeout(translation, { milliseconds: timeoutMs }), sourceLanguage };
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const { targetLanguage } = options;
      logger.warn({ err: error, sourceLanguage, targetLanguage }, "Translation failed");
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

  app.get("/translate/status", requireRole("admin"), async (request, response) => {
    response.json({ languages: await translator.listLanguages() });
  });
}
