import { clickButton } from "./browser.js";

export const findBodyInput = (page) => page.getByRole("textbox", { name: "Text", exact: true });
export const findTitleInput = (page) => page.getByRole("textbox", { name: "Title", exact: true });

/** Opens the editor from the feed, waits until it has loaded and enters `title`. */
export async function startPost(page, title) {
  await clickButton(page, "New post");
  await findBodyInput(page).waitFor();
  await findTitleInput(page).fill(title);
}

export async function tagPerson(page, search, displayName) {
  await findBodyInput(page).pressSequentially(`@${search}`);
  await page.getByRole("option", { name: displayName }).click();
}

/** Publishes the post in the editor, and waits until the feed shows its `title`. */
export async function publishPost(page, title) {
  await clickButton(page, "Publish now");
  await page.getByRole("link", { name: title }).waitFor();
}
