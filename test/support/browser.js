import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";
import { CONTEXT_POOL_ARGUMENTS, createContextPool } from "./contextPool.js";
import { TEST_PASSWORD } from "./testPassword.js";

export const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1440, height: 900 },
};

// The headless shell has no browser window to draw, so it opens a page in half the time.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error("No Chromium on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

/**
 * Launches Chromium for the built web app on `server`. With `reusesContexts`, pages without context
 * options take their context from a pool.
 */
export async function launchBrowser(server, { reusesContexts = false } = {}) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-gpu", "--disable-quic", ...(reusesContexts ? CONTEXT_POOL_ARGUMENTS : [])],
  });
  const pageErrors = [];
  const contextPool = createContextPool(server.url, createContext);
  const unpooledContexts = [];

  async function createContext(contextOptions) {
    const context = await browser.newContext({
      locale: "en-GB",
      timezoneId: "Europe/Berlin",
      serviceWorkers: "block",
      viewport: VIEWPORTS.phone,
      ...contextOptions,
    });
    context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
    return context;
  }

  async function acquireContext(contextOptions) {
    const hasOptions = Object.keys(contextOptions).length > 0;
    if (reusesContexts && !hasOptions) return contextPool.acquireContext();
    const context = await createContext(contextOptions);
    unpooledContexts.push(context);
    return context;
  }

  /**
   * Opens `path`, relative to /app/, in an empty profile that is signed in as `user` if one is given.
   * Other options are those of Playwright's `newContext`; an offline reload needs
   * `serviceWorkers: "allow"`.
   */
  async function openPage({
    user,
    path: appPath = "",
    viewport = "phone",
    ...contextOptions
  } = {}) {
    const context = await acquireContext(contextOptions);
    if (user) {
      await context.addCookies([
        { name: "everyhand_session", value: user.token, url: server.url, httpOnly: true },
      ]);
    }
    const page = await context.newPage();
    await page.setViewportSize(VIEWPORTS[viewport]);
    await page.goto(`${server.url}/app/${appPath}`);
    return page;
  }

  /** Closes every page, and fails if one of them had an uncaught error. */
  async function closePages() {
    await Promise.all(unpooledContexts.splice(0).map((context) => context.close()));
    await contextPool.releaseContexts();
    assert.deepEqual(pageErrors.splice(0), []);
  }

  return { openPage, closePages, close: () => browser.close() };
}

export async function signIn(page, username, password = TEST_PASSWORD) {
  await page.getByLabel("Username").fill(username);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await clickButton(page, "Sign in");
}

export function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function fillField(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Locates visible text. Screens lower in a stack stay in the page, hidden. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Fails unless `text` becomes visible. */
export function expectText(page, text) {
  return findText(page, text).first().waitFor();
}

/** Fails unless `text` is or becomes absent. */
export function expectNoText(page, text) {
  return findText(page, text).first().waitFor({ state: "detached" });
}

/** Waits until the service worker controls `page`, which can then reload without a network. */
export function waitForServiceWorker(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller);
}
