import { getRequiredModelNames, listInstalledModelNames, listModelLanguages } from "../models.js";
import { TranslationError } from "../TranslationError.js";
import { createEngineProcess } from "./engineProcess.js";
import { convertHtmlToText, convertTextToHtml } from "./plainText.js";
import { createSentenceQueue } from "./sentenceQueue.js";
import { splitSentences } from "./splitSentences.js";

/**
 * The `translator` service, on the models in `modelsDirectory`. It reads that directory for each
 * request, so a new model needs no restart. `limits` overrides those of the engine's process.
 */
export function createLocalTranslator({ modelsDirectory, logger, limits }) {
  const engine = createEngineProcess({ modelsDirectory, logger, limits });
  const queue = createSentenceQueue(engine.translateBatch);
  let isStopped = false;

  /** `texts` are plain, or sanitized HTML when `format` is "html". */
  async function translateTexts(texts, options) {
    const { format, sourceLanguage, targetLanguage, mentionedNames, scheduling } = options;
    const modelNames = getRequiredModelNames(sourceLanguage, targetLanguage);
    const installedNames = await listInstalledModelNames(modelsDirectory);
    if (!modelNames.every((modelName) => installedNames.includes(modelName))) {
      throw new TranslationError("model_missing");
    }
    if (isStopped) throw new TranslationError("server_stopped");

    const isHtml = format === "html";
    const partLists = texts.map((text) =>
      splitSentences(isHtml ? text : convertTextToHtml(text, mentionedNames)),
    );
    const sentenceParts = partLists.flat().filter((part) => part.isSentence);
    const sentences = sentenceParts.map((part) => part.html);
    const translations = await queue.translateSentences(sentences, modelNames, scheduling);
    sentenceParts.forEach((part, index) => (part.html = translations[index]));
    return partLists
      .map((parts) => parts.map((part) => part.html).join(""))
      .map((html) => (isHtml ? html : convertHtmlToText(html)));
  }

  function stop() {
    isStopped = true;
    queue.rejectRequests(new TranslationError("server_stopped"));
    engine.stop();
  }

  return { translateTexts, listLanguages: () => listModelLanguages(modelsDirectory), stop };
}
