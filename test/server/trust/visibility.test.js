import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { listAllItems } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { assertSuccess, ITEM_FACTORIES } from "./visibilityContent.js";
import {
  createVisibilityRules,
  GROUP_COUNT,
  scenarioArbitrary,
  USER_ROLES,
} from "./visibilityModel.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

/** Creates the groups and users of `scenario`. */
async function createCompany(scenario) {
  const groups = await Promise.all(Array.from({ length: GROUP_COUNT }, () => server.createGroup()));
  const groupIds = [...groups.map(({ id }) => id), server.everyoneGroupId];
  const getGroupIds = (indexes) => indexes.map((index) => groupIds[index]);
  const users = await Promise.all(
    scenario.users.map((user, index) =>
      server.createUser({ role: USER_ROLES[index], groupIds: getGroupIds(user.groups) }),
    ),
  );
  const searchWord = randomUUID().replaceAll("-", "");
  return {
    admin,
    users,
    searchWord,
    searchPath: `/search?q=${searchWord}`,
    getGroupIds,
    getUserIds: (indexes) => indexes.map((index) => users[index].id),
    listInitialViewers: (rule, item) =>
      [...users.keys()].filter((viewer) =>
        createVisibilityRules(scenario, { viewer, isChanged: false })[rule](item),
      ),
  };
}

async function createContents(company, scenario) {
  const contents = [];
  for (const [listName, createItem] of Object.entries(ITEM_FACTORIES)) {
    for (const item of scenario[listName])
      contents.push({ item, ...(await createItem(company, item)) });
  }
  return contents;
}

async function applyChanges(company, scenario, contents) {
  for (const content of contents) await content.applyChange?.();
  for (const [index, { laterGroups }] of scenario.users.entries()) {
    const groupIds = company.getGroupIds(laterGroups);
    await assertSuccess(admin.patch(`/users/${company.users[index].id}`, { groupIds }));
  }
  for (const groupId of company.getGroupIds(scenario.laterDeletedGroups)) {
    await assertSuccess(admin.delete(`/groups/${groupId}`));
  }
}

/** The items of every page of the list at `path`. */
function addMaxLimit(path) {
  const url = new URL(path, server.url);
  url.searchParams.set("limit", 100);
  return url.pathname + url.search;
}

/** Adds `listItems(path)` to `user`, which fetches each list once. */
function addListCache(user) {
  const itemsByPath = new Map();
  function listItems(path) {
    if (!itemsByPath.has(path)) itemsByPath.set(path, listAllItems(user, addMaxLimit(path)));
    return itemsByPath.get(path);
  }
  return { ...user, listItems };
}

async function isProbeVisible(user, { path, paths, listedId, sourceId }) {
  if (sourceId) {
    return (await user.listItems("/notifications")).some(({ source }) => source.id === sourceId);
  }
  if (listedId) {
    const lists = await Promise.all(paths.map(user.listItems));
    return lists.flat().some(({ id }) => id === listedId);
  }
  const { status } = await user.get(path);
  assert.ok([200, 404].includes(status), `GET ${path} answered ${status}`);
  return status === 200;
}

/** Describes each probe for which the server and the model disagree about the user `viewer`. */
async function listMismatches({ company, scenario, contents }, { viewer, isChanged }) {
  const rules = createVisibilityRules(scenario, { viewer, isChanged });
  const user = addListCache(company.users[viewer]);
  const mismatches = [];
  for (const { item, probes } of contents) {
    for (const probe of probes) {
      const isAddressed = probe.notifiedUsers?.includes(viewer) ?? true;
      const expected = isAddressed && rules[probe.rule](item);
      const actual = await isProbeVisible(user, probe);
      if (actual !== expected)
        mismatches.push(JSON.stringify({ viewer, isChanged, expected, probe, item }));
    }
  }
  return mismatches;
}

async function assertModelMatches(fixture, { isChanged }) {
  const mismatches = await Promise.all(
    USER_ROLES.map((role, viewer) => listMismatches(fixture, { viewer, isChanged })),
  );
  assert.deepEqual(mismatches.flat(), []);
}

test("lists, single reads, search, media and notifications match the visibility model", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const company = await createCompany(scenario);
    const contents = await createContents(company, scenario);
    await assertModelMatches({ company, scenario, contents }, { isChanged: false });
    await applyChanges(company, scenario, contents);
    await assertModelMatches({ company, scenario, contents }, { isChanged: true });
  });
  // A mismatch names its item and probe, so shrinking would only add minutes of requests.
  await fc.assert(property, { seed: 20270108, numRuns: 12, endOnFailure: true });
});
