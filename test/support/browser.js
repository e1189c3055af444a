import assert from "node:assert/strict";
import { TEST_PASSWORD } from "./testPassword.js";

export const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  tablet: { width: 820, height: 1100 },
  desktop: { width: 1440, height: 900 },
};

/** Opens the built web app of `server` in the Playwright `browser`. */
export function createAppBrowser(browser, server) {
  const pageErrors = [];

  /**
   * Opens `path`, relative to /app/, in a new profile that is signed in as `user` if one is given.
   * Other options are those of Playwright's `newContext`; an offline reload needs
   * `serviceWorkers: "allow"`.
   */
  async function openPage({ user, path = "", viewport = "phone", ...contextOptions } = {}) {
    const context = await browser.newContext({
      viewport: VIEWPORTS[viewport],
      locale: "en-GB",
      timezoneId: "Europe/Berlin",
      serviceWorkers: "block",
      ...contextOptions,
    });
    context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
    if (user) {
      await context.addCookies([
        { name: "everyhand_session", value: user.token, url: server.url, httpOnly: true },
      ]);
    }
    const page = await context.newPage();
    await page.goto(`${server.url}/app/${path}`);
    return page;
  }

  /** Closes every page, and fails if one of them had an uncaught error. */
  async function closePages() {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(pageErrors.splice(0), []);
  }

  return { openPage, closePages };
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
