import { clickButton } from "./browser.js";
import { waitUntil } from "./waitUntil.js";

/** Clicks the button `name`, and returns a new page that shows the document it prints. */
export async function openPrintedDocument(page, name) {
  await page.evaluate(() => {
    const keepHtml = ({ target }) => (window.printedHtml ??= target.srcdoc);
    document.addEventListener("load", keepHtml, true);
  });
  await clickButton(page, name);
  const html = await waitUntil(() => page.evaluate(() => window.printedHtml));
  const printedPage = await page.context().newPage();
  await printedPage.setContent(html);
  return printedPage;
}
