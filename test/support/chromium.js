import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

// The headless shell has no browser window to draw, so it opens a page in half the time.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];
// Playwright makes V8 capture a stack for each caught exception. With lazy source positions, the
// first one parses the whole bundle again, which no user's browser does.
const SOURCE_POSITIONS_FLAG = "--no-enable-lazy-source-positions";
// A test's page lives for seconds, too short to repay V8's optimizing compilers.
const TEST_V8_FLAGS = ["--no-maglev", "--no-turbofan"];

let sharedLaunch;
let referenceCount = 0;

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error("No Chromium on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

export function launchChromium(extraV8Flags = []) {
  const v8Flags = [SOURCE_POSITIONS_FLAG, ...extraV8Flags];
  return chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-gpu", "--disable-quic", `--js-flags=${v8Flags.join(" ")}`],
  });
}

/**
 * Resolves to the Chromium that this process's tests share. Each call needs a `releaseChromium`. It
 * must be async: after awaiting a promise from outside its suite, a file's tests would leave the suite.
 */
export async function acquireChromium() {
  if (referenceCount === 0) sharedLaunch = launchChromium(TEST_V8_FLAGS);
  referenceCount += 1;
  return sharedLaunch;
}

export async function releaseChromium() {
  referenceCount -= 1;
  if (referenceCount === 0) await (await sharedLaunch).close();
}
