import { clickButton, expectText } from "./browser.js";
import { waitUntil } from "./waitUntil.js";

export const findComposer = (page) => page.getByRole("textbox", { name: "Message", exact: true });

/** Locates `text` among the messages, not in the chat list beside them. */
export const findMessageText = (page, text) =>
  page.getByTestId("messages").getByText(text, { exact: true });

export async function sendText(page, text) {
  await findComposer(page).fill(text);
  await clickButton(page, "Send");
}

export async function openMessageActions(page, text) {
  const row = page.getByTestId("message").filter({ hasText: text });
  await row.getByRole("button", { name: "Message actions" }).click();
}

/** The message texts that match `pattern`, from top to bottom. Rows are in no order in the DOM. */
export function listShownTexts(page, pattern) {
  return findMessageText(page, pattern).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

/** Fails unless the message `text` scrolls into the viewport. */
export function expectInViewport(page, text) {
  return waitUntil(() =>
    findMessageText(page, text).evaluateAll((elements) =>
      elements.some((element) => {
        const { top, bottom } = element.getBoundingClientRect();
        const list = element.closest("[data-testid=messages]").getBoundingClientRect();
        return top >= list.top && bottom <= list.bottom;
      }),
    ),
  );
}

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expectText(page, "No connection. What you write is sent later.");
}
