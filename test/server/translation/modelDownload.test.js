import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { downloadSampleModels } from "../../../dev/models.js";
import { downloadModels } from "../../../server/translation/modelDownload.js";
import { GENERATED_MODEL_FILES } from "../../support/generatedModel.js";
import { createTemporaryDirectory } from "../../support/temporaryDirectory.js";

const COMMAND_PATH = fileURLToPath(
  new URL("../../../server/cli/downloadModels.js", import.meta.url),
);
const MODEL_HASH = createHash("sha256").update(GENERATED_MODEL_FILES.model).digest("hex");

function createEntry({ architecture = "tiny", releaseStatus = "Release", files } = {}) {
  return {
    architecture,
    releaseStatus,
    files: {
      model: { path: `${architecture}/model.gz`, uncompressedHash: MODEL_HASH },
      lexicalShortlist: { path: `${architecture}/lexicalShortlist.gz` },
      vocab: { path: `${architecture}/vocab.gz` },
      ...files,
    },
  };
}

/** Starts a loopback mock of Mozilla's registry, with `entries` for de-en and en-de. */
async function startRegistry(context, entries = [createEntry()]) {
  const requestedPaths = [];
  const server = http.createServer((request, response) => {
    requestedPaths.push(request.url);
    if (request.url === "/models.json") {
      return response.end(
        JSON.stringify({ baseUrl, models: { "de-en": entries, "en-de": entries } }),
      );
    }
    const content = GENERATED_MODEL_FILES[path.basename(request.url, ".gz")];
    return content ? response.end(gzipSync(content)) : response.writeHead(404).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  context.after(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const registryUrl = `${baseUrl}/models.json`;
  const modelsDirectory = await createTemporaryDirectory((cleanup) => context.after(cleanup));
  const environment = { MODELS_DIR: modelsDirectory, MODELS_REGISTRY_URL: registryUrl };
  return {
    modelsDirectory,
    environment,
    requestedPaths,
    downloadGerman: () => downloadModels({ languages: ["de"], modelsDirectory, registryUrl }),
    runCommand: (...languages) =>
      promisify(execFile)(process.execPath, [COMMAND_PATH, ...languages], { env: environment }),
  };
}

test("the command installs both directions of a language, with progress", async (context) => {
  const { modelsDirectory, runCommand } = await startRegistry(context);
  const { stdout } = await runCommand("de", "en");
  assert.match(stdout, /^Downloading de-en: 0 MB\nDownloading en-de: 0 MB\nAdded de-en, en-de to /);
  const content = await readFile(path.join(modelsDirectory, "en-de", "model.bin"));
  assert.ok(content.equals(GENERATED_MODEL_FILES.model));
});

test("the command prints its usage without a language", async (context) => {
  const { runCommand } = await startRegistry(context);
  await assert.rejects(runCommand(), { code: 1, stderr: /^Usage: npm run models/ });
});

test("the command names what the registry lacks and installs the rest", async (context) => {
  const { runCommand } = await startRegistry(context);
  await assert.rejects(runCommand("xx", "de"), {
    stdout: /Added de-en, en-de/,
    stderr: "The registry has no released model for xx-en, en-xx.\n",
  });
});

test("the preferred released architecture is downloaded", async (context) => {
  const { downloadGerman, requestedPaths } = await startRegistry(context, [
    createEntry({ architecture: "tiny" }),
    createEntry({ architecture: "base", releaseStatus: "Release Desktop" }),
    createEntry({ architecture: "base-memory", releaseStatus: null }),
  ]);
  await downloadGerman();
  assert.equal(requestedPaths[1], "/base/model.gz");
});

test("installed models cause no request", async (context) => {
  const { downloadGerman, requestedPaths } = await startRegistry(context);
  await downloadGerman();
  requestedPaths.length = 0;
  await downloadGerman();
  assert.deepEqual(requestedPaths, []);
});

for (const [description, files, expectedMessage] of [
  ["a checksum mismatch", { model: { path: "model.gz", uncompressedHash: "0" } }, /SHA-256/],
  ["a missing file", { vocab: { path: "absent.gz" } }, /status 404/],
]) {
  test(`${description} installs nothing`, async (context) => {
    const { modelsDirectory, downloadGerman } = await startRegistry(context, [
      createEntry({ files }),
    ]);
    await assert.rejects(downloadGerman(), expectedMessage);
    assert.deepEqual(await readdir(modelsDirectory), []);
  });
}

test("a failed download in development prints one sentence", async (context) => {
  const entry = createEntry({ files: { vocab: { path: "absent.gz" } } });
  const { modelsDirectory, environment } = await startRegistry(context, [entry]);
  const { mock } = context.mock.method(console, "log", () => {});
  await downloadSampleModels(modelsDirectory, environment);
  assert.deepEqual(
    mock.calls.flatMap((call) => call.arguments),
    ['The translation models could not be downloaded; try "npm run models -- de".'],
  );
});

test("DOWNLOAD_MODELS=false prevents the download in development", async (context) => {
  const { modelsDirectory, environment, requestedPaths } = await startRegistry(context);
  await downloadSampleModels(modelsDirectory, { ...environment, DOWNLOAD_MODELS: "false" });
  assert.deepEqual(requestedPaths, []);
});
