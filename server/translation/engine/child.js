import { createDecoder } from "./decoder.js";
import { removeArtifacts } from "./removeArtifacts.js";
import { translateVerified } from "./translateVerified.js";

// The entry point of the engine's process. Any error ends the process, because the state of the
// WebAssembly instance is undefined after an abort.

const [modelsDirectory] = process.argv.slice(2);
const pendingDecoder = createDecoder(modelsDirectory);

process.on("message", async ({ sentences, modelNames }) => {
  const decoder = await pendingDecoder;
  const translations = translateVerified(sentences, (inputs) =>
    decoder
      .translateSentences(inputs, modelNames)
      .map((output, index) => removeArtifacts(output, inputs[index])),
  );
  process.send({ translations, residentBytes: process.memoryUsage.rss() });
});
