import { downloadModels, MOZILLA_REGISTRY_URL } from "../server/translation/modelDownload.js";

const SAMPLE_LANGUAGES = ["de", "en"];

/** Downloads the sample company's models unless DOWNLOAD_MODELS is "false". It never rejects. */
export async function downloadSampleModels(modelsDirectory, environment) {
  if (environment.DOWNLOAD_MODELS === "false") return;
  try {
    const { installedNames, unavailableNames } = await downloadModels({
      languages: SAMPLE_LANGUAGES,
      modelsDirectory,
      registryUrl: environment.MODELS_REGISTRY_URL || MOZILLA_REGISTRY_URL,
    });
    if (unavailableNames.length > 0) throw new Error(`No release of ${unavailableNames}`);
    if (installedNames.length > 0) console.log("Translation between German and English is ready.");
  } catch {
    console.log('The translation models could not be downloaded; try "npm run models -- de".');
  }
}
