// Each file is a `{ name, content, mimeType? }`, where `content` is a Buffer or a string.

function createDataTransfer(page, files) {
  const encodedFiles = files.map(({ name, content, mimeType = "" }) => ({
    name,
    mimeType,
    base64: Buffer.from(content).toString("base64"),
  }));
  return page.evaluateHandle((entries) => {
    const dataTransfer = new DataTransfer();
    for (const { name, mimeType, base64 } of entries) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      dataTransfer.items.add(new File([bytes], name, { type: mimeType }));
    }
    return dataTransfer;
  }, encodedFiles);
}

/** Drops `files` on `locator`, which is any element inside a DropZone. */
export async function dropFiles(locator, files) {
  const dataTransfer = await createDataTransfer(locator.page(), files);
  for (const type of ["dragenter", "dragover", "drop"]) {
    await locator.dispatchEvent(type, { dataTransfer });
  }
}

/** Pastes `files` into `locator`, which is any element inside a DropZone. */
export async function pasteFiles(locator, files) {
  await locator.evaluate(
    (element, clipboardData) =>
      element.dispatchEvent(
        new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }),
      ),
    await createDataTransfer(locator.page(), files),
  );
}

/** Clicks `locator` and selects `files` in the file chooser that it opens. */
export async function chooseFiles(locator, files) {
  const [chooser] = await Promise.all([
    locator.page().waitForEvent("filechooser"),
    locator.click(),
  ]);
  await chooser.setFiles(
    files.map(({ name, content, mimeType = "" }) => ({
      name,
      mimeType,
      buffer: Buffer.from(content),
    })),
  );
}
