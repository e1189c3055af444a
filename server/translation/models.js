import { readdir } from "node:fs/promises";
import { LANGUAGES } from "../../common/languages.js";

/** Every model translates to or from this language; other pairs take two models. */
export const PIVOT_LANGUAGE = "en";

/** A model's file names, by the registry's key. It has `vocab`, or `srcVocab` and `trgVocab`. */
export const MODEL_FILE_NAMES = {
  model: "model.bin",
  lexicalShortlist: "shortlist.bin",
  vocab: "vocabulary.spm",
  srcVocab: "source.spm",
  trgVocab: "target.spm",
};

const MODEL_NAME_PATTERN = /^[a-z]{2,3}-[a-z]{2,3}$/;

/** The models that a translation passes through, in order, such as `["de-en", "en-tr"]`. */
export function getRequiredModelNames(sourceLanguage, targetLanguage) {
  return [`${sourceLanguage}-${PIVOT_LANGUAGE}`, `${PIVOT_LANGUAGE}-${targetLanguage}`].filter(
    (modelName) => modelName !== `${PIVOT_LANGUAGE}-${PIVOT_LANGUAGE}`,
  );
}

/** Each model is a subdirectory of `modelsDirectory`, which need not exist. */
export async function listInstalledModelNames(modelsDirectory) {
  try {
    return (await readdir(modelsDirectory)).filter((name) => MODEL_NAME_PATTERN.test(name));
  } catch (error) {
    if (error.code === "ENOENT") return [];
    throw error;
  }
}

/** Returns `{ code, isSource, isTarget }` for each interface language and each installed one. */
export async function listModelLanguages(modelsDirectory) {
  const pairs = (await listInstalledModelNames(modelsDirectory)).map((name) => name.split("-"));
  const codes = new Set([...LANGUAGES.map((language) => language.code), ...pairs.flat()]);
  return [...codes].map((code) => ({
    code,
    isSource: pairs.some(([sourceLanguage]) => sourceLanguage === code),
    isTarget: pairs.some(([, targetLanguage]) => targetLanguage === code),
  }));
}
