import { test } from "node:test";
import { createSurvey } from "../../server/surveys/fixtures.js";
import { clickButton, expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const { server, openPage } = await startBrowserSuite();

function expectDisabledButton(page, name) {
  return page.getByRole("button", { name, exact: true, disabled: true }).waitFor();
}

for (const viewport of ["phone", "desktop"]) {
  test(`Survey limit (${viewport})`, async () => {
    const group = await server.createGroup();
    const user = await server.createUser({ groupIds: [group.id] });
    await createSurvey(await server.createUser({ role: "editor" }), group.id, { anonymous: true });
    const page = await openPage({ user, path: "surveys", viewport });
    await clickButton(page, "Answer");
    await page.getByRole("radio", { name: "Late" }).click();
    await clickButton(page, "Send answers");
    await expectText(page, "You have answered this survey. Thank you!");
    await expectDisabledButton(page, "Send answers");

    const otherDevice = await openPage({ user, path: "surveys", viewport });
    await expectText(otherDevice, "Answered");
    await expectDisabledButton(otherDevice, "Answer");
  });
}
