import assert from "node:assert/strict";
import { test } from "node:test";
import axe from "axe-core";
import { loadSampleCompany } from "../../dev/samples/index.js";
import { clickButton } from "../support/browser.js";
import { startBrowserSuite } from "../support/browserSuite.js";

const SERIOUS_IMPACTS = ["serious", "critical"];
const AXE_OPTIONS = {
  resultTypes: ["violations"],
  preload: false,
};
// Each screen takes about a second of CPU, so `npm test` checks the first two of each area.
const SCREENS_PER_AREA = process.env.AXE_ALL_SCREENS ? Infinity : 2;

const { server, openPage } = await startBrowserSuite({ hasCompany: false });
await loadSampleCompany(server.database, server.url);

const findId = async (source) => (await server.database.queryRow(`SELECT id FROM ${source}`)).id;
const createSession = async (username) =>
  server.createUserSession({ id: await findId(`users WHERE username = '${username}'`) });
const findListedId = async (user, path) => (await user.get(path)).body.items[0].id;

const employee = await createSession("maria.santos");
const editor = await createSession("jonas.weber");
const admin = await createSession("anke.brandt");
const postId = await findId(`posts WHERE state = 'published' AND author_id = '${editor.id}'`);
const chatId = await findListedId(employee, "/chats");
const eventId = await findId(`events WHERE author_id = '${editor.id}'`);
const bookingId = await findId(`bookings WHERE user_id = '${editor.id}'`);
const folderId = await findId("folders WHERE name = 'Health and safety'");
const documentId = await findId("documents WHERE version > 1");
const closedSurveyId = await findId("surveys WHERE show_results");
const cardId = await findId("cards WHERE visibility = 'public'");

/** Every signed-in screen. Roles, widths and colour schemes are spread over the areas. */
const AREAS = {
  "news and search": {
    options: { user: editor, viewport: "desktop", colorScheme: "dark" },
    paths: `news news/${postId} news/${postId}/reach news/mine news/editor search?q=shift`,
  },
  chats: {
    options: { user: employee },
    paths: `chats chats/${chatId} chats/${chatId}/details chats/${chatId}/media chats/new
      chats/new-group`,
  },
  planner: {
    options: { user: editor, viewport: "tablet" },
    paths: `planner bookings/new planner?view=week bookings/${bookingId} bookings/${bookingId}/edit
      events/new events/${eventId} events/${eventId}/edit`,
  },
  documents: {
    options: { user: editor, viewport: "desktop" },
    paths: `documents documents/bin documents/${documentId} documents/${documentId}/versions
      documents/${documentId}/rename documents/${documentId}/move folders/new folders/${folderId}
      folders/${folderId}/edit folders/${folderId}/move`,
  },
  "surveys and forms": {
    options: { user: editor, colorScheme: "dark" },
    paths: `surveys surveys/editor surveys/${await findListedId(editor, "/surveys?state=open")}
      surveys/${closedSurveyId}/results surveys/${closedSurveyId}/results/comment
      forms forms/editor forms/inbox forms/${await findListedId(editor, "/forms")}`,
  },
  more: {
    options: { user: employee },
    paths: `more profile people people/${editor.id} notifications notifications/settings outbox
      password email devices privacy cards cards/new cards/${cardId} report/card/${cardId}
      forms/entries/${await findId(`form_entries WHERE user_id = '${employee.id}'`)}`,
  },
  "the admin console": {
    options: { user: admin, viewport: "desktop" },
    paths: `admin admin/users?role=editor admin/users/new admin/users/${employee.id} admin/import
      admin/letters admin/groups admin/groups/${await findId("groups WHERE name = 'Team leads'")}
      admin/channels admin/channel admin/resources admin/resource admin/company admin/reports
      admin/audit`,
  },
};

/** Shows `path` through the app's own history listener, which costs less than a page load. */
function navigateInApp(page, path) {
  return page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    await new Promise(requestAnimationFrame);
  }, `/app/${path}`);
}

async function findSeriousViolations(page) {
  await page.getByRole("heading").first().waitFor();
  await page.getByRole("progressbar", { name: "Loading" }).first().waitFor({ state: "hidden" });
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${page.url()}: ${id} at ${nodes[0].html}`);
}

for (const [name, { options, paths }] of Object.entries(AREAS)) {
  test(`axe finds nothing serious in ${name}`, async () => {
    const [firstPath, ...otherPaths] = paths.split(/\s+/).slice(0, SCREENS_PER_AREA);
    const page = await openPage({ ...options, path: firstPath });
    const violations = await findSeriousViolations(page);
    for (const path of otherPaths) {
      await navigateInApp(page, path);
      violations.push(...(await findSeriousViolations(page)));
      assert.equal(page.url(), `${server.url}/app/${path}`);
    }
    assert.deepEqual(violations, []);
  });
}

test("axe finds nothing serious in a sign-in form with errors", async () => {
  const page = await openPage();
  await clickButton(page, "Sign in");
  await page.getByRole("alert").first().waitFor();
  assert.deepEqual(await findSeriousViolations(page), []);
});

test("axe finds nothing serious in an open sheet", async () => {
  const page = await openPage({ user: employee, path: "chats/new-group" });
  await clickButton(page, "Add people");
  assert.deepEqual(await findSeriousViolations(page), []);
});
