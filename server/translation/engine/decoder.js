import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { MODEL_FILE_NAMES } from "../models.js";
import { loadBergamot } from "./bergamot.js";

const MAX_LOADED_MODELS = 3;
const MODEL_ALIGNMENT = 256;
const TABLE_ALIGNMENT = 64;

// Marian's options, in YAML. Each input is one sentence, and longer ones wrap at 128 tokens.
const MODEL_CONFIG = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
ssplit-mode: sentence
max-length-break: 128
max-length-factor: 3.0
mini-batch-words: 1024
workspace: 64
`;

/** Runs the models in `modelsDirectory` on the calling thread, which it blocks. */
export async function createDecoder(modelsDirectory) {
  const bergamot = await loadBergamot();
  const service = new bergamot.BlockingService({ cacheSize: 0 });
  // In order of use, least recent first.
  const modelByName = new Map();

  function readAlignedFile(filePath, alignment) {
    const bytes = readFileSync(filePath);
    const memory = new bergamot.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  }

  function loadModel(modelName) {
    const getPath = (fileKey) => path.join(modelsDirectory, modelName, MODEL_FILE_NAMES[fileKey]);
    const vocabularyKeys = existsSync(getPath("vocab")) ? ["vocab"] : ["srcVocab", "trgVocab"];
    const vocabularies = new bergamot.AlignedMemoryList();
    for (const fileKey of vocabularyKeys) {
      vocabularies.push_back(readAlignedFile(getPath(fileKey), TABLE_ALIGNMENT));
    }
    return new bergamot.TranslationModel(
      MODEL_CONFIG,
      readAlignedFile(getPath("model"), MODEL_ALIGNMENT),
      readAlignedFile(getPath("lexicalShortlist"), TABLE_ALIGNMENT),
      vocabularies,
      null,
    );
  }

  function getModel(modelName) {
    if (!modelByName.has(modelName) && modelByName.size === MAX_LOADED_MODELS) {
      const [[evictedName, evictedModel]] = modelByName;
      modelByName.delete(evictedName);
      evictedModel.delete();
    }
    const model = modelByName.get(modelName) ?? loadModel(modelName);
    modelByName.delete(modelName);
    modelByName.set(modelName, model);
    return model;
  }

  /** Translates `sentences`, each well-formed HTML, through one or two `modelNames`. */
  function translateSentences(sentences, modelNames) {
    const models = modelNames.map(getModel);
    const inputs = new bergamot.VectorString();
    const options = new bergamot.VectorResponseOptions();
    for (const sentence of sentences) {
      inputs.push_back(sentence);
      options.push_back({ html: true, alignment: false, qualityScores: false });
    }
    const responses =
      models.length === 1
        ? service.translate(...models, inputs, options)
        : service.translateViaPivoting(...models, inputs, options);
    const responseCopies = sentences.map((_, index) => responses.get(index));
    const outputs = responseCopies.map((response) => response.getTranslatedText());
    // WebAssembly memory has no garbage collector.
    for (const handle of [inputs, options, responses, ...responseCopies]) handle.delete();
    return outputs;
  }

  return { translateSentences };
}
