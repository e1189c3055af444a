import { test } from "node:test";
import { clickButton, expectText } from "../../support/browser.js";
import { startBrowserSuite } from "../../support/browserSuite.js";

const MESSAGE = "Thanks for covering my shift";

const { server, openPage } = await startBrowserSuite();

for (const viewport of ["phone", "desktop"]) {
  test(`Private card (${viewport})`, async () => {
    const recipient = await server.createUser({ displayName: `Zoë ${viewport}` });
    const senderPage = await openPage({ user: await server.createUser(), path: "cards", viewport });
    await clickButton(senderPage, "Send a card");
    await clickButton(senderPage, "Recipient: Choose…");
    await senderPage.getByLabel("Search people").fill("zoe");
    await clickButton(senderPage, recipient.displayName);
    await senderPage.getByRole("radio", { name: "Team player" }).click();
    await senderPage.getByLabel("Message").fill(MESSAGE);
    await senderPage.getByRole("radio", { name: "Private" }).click();
    await clickButton(senderPage, "Send card");
    await expectText(senderPage, "Card sent");

    const recipientPage = await openPage({ user: recipient, path: "cards?box=wall", viewport });
    await expectText(recipientPage, "No cards yet");
    await recipientPage.getByRole("radio", { name: "Received" }).click();
    await expectText(recipientPage, MESSAGE);
  });
}
