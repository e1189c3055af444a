import { LANGUAGES } from "../../common/languages.js";

const HTML_TEXT_NODE = /(?<=^|>)[^<]+/g;

/** What the stand-in returns for a plain text, and for each text node of HTML. */
const getStandInOutput = (text, targetLanguage) => `[${targetLanguage}] ${text}`;

/**
 * A translator that only prefixes text with the target language. `calls` records its calls. A test
 * can set `beforeTranslate` to a function that throws or delays.
 */
export function createStandInTranslator() {
  const translator = {
    calls: [],
    beforeTranslate: undefined,
    async translateTexts(texts, options) {
      translator.calls.push({ texts, ...options });
      await translator.beforeTranslate?.();
      const addPrefix = (text) => getStandInOutput(text, options.targetLanguage);
      return texts.map((text) =>
        options.format === "html" ? text.replace(HTML_TEXT_NODE, addPrefix) : addPrefix(text),
      );
    },
    listLanguages: async () =>
      LANGUAGES.map(({ code }) => ({ code, isSource: true, isTarget: true })),
    stop() {},
  };
  return translator;
}
