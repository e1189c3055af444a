import assert from "node:assert/strict";
import { test } from "node:test";
import { createJpeg } from "../server/media/fixtures.js";
import { findText, VIEWPORTS } from "../support/browser.js";
import { chooseFiles } from "../support/browserFiles.js";
import { startBrowserSuite } from "../support/browserSuite.js";
import { waitUntil } from "../support/waitUntil.js";

const { server, openPage } = await startBrowserSuite();

test("a chosen profile photo becomes visible to colleagues", async () => {
  const user = await server.createUser();
  const colleague = await server.createUser();
  const page = await openPage({ user, path: "profile" });
  await chooseFiles(page.getByRole("button", { name: "Change photo" }), [
    { name: "me.jpg", content: await createJpeg() },
  ]);
  const photoId = await waitUntil(
    async () => (await colleague.get(`/people/${user.id}`)).body.photoId,
  );
  assert.equal((await colleague.get(`/media/${photoId}?size=small`)).status, 200);
});

test("a name that is one long word stays within a phone's width", async () => {
  const user = await server.createUser({ displayName: "W".repeat(50) });
  const page = await openPage({ user, path: `people/${user.id}` });
  const { width } = await findText(page, user.displayName).boundingBox();
  assert.ok(width <= VIEWPORTS.phone.width, `The name is ${width} px wide`);
});
