import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { generateSW } from "workbox-build";
import { THUMBNAIL_CACHE_NAME } from "../src/constants/caches.js";
import { runExpo } from "./expo.js";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../dist", import.meta.url));
const COMPRESSIBLE_FILE = /\.(m?js|css|html|ttf|wasm)$/;

// The network goes first, so that every use with a connection passes the server's access check.
const THUMBNAIL_CACHING = {
  urlPattern: ({ url }) => url.pathname.startsWith("/media/") && url.searchParams.has("size"),
  handler: "NetworkFirst",
  options: {
    cacheName: THUMBNAIL_CACHE_NAME,
    networkTimeoutSeconds: 3,
    expiration: { maxEntries: 300, purgeOnQuotaError: true },
    plugins: [
      {
        cacheWillUpdate: ({ response }) =>
          response.ok && response.headers.get("Cache-Control") !== "no-store" ? response : null,
      },
    ],
  },
};

const compressBrotli = promisify(zlib.brotliCompress);

function writeServiceWorker() {
  return generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ["*.{html,ico,webmanifest}", "_expo/**/*.{js,css}", "assets/**/*.ttf"],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    // Hashed files come from the HTTP cache, so the first visit downloads nothing twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: "index.html",
    runtimeCaching: [THUMBNAIL_CACHING],
    swDest: path.join(OUTPUT_DIRECTORY, "service-worker.js"),
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

async function writeBrotliFile(fileName) {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await writeFile(`${filePath}.br`, await compressBrotli(await readFile(filePath)));
}

await runExpo(["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY]);
await writeServiceWorker();
const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(fileNames.filter((name) => COMPRESSIBLE_FILE.test(name)).map(writeBrotliFile));
