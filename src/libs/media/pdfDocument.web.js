const LIBRARY_PATH = "/media/pdfjs";
// Safari on iOS refuses a canvas above 16 megapixels.
const MAX_CANVAS_PIXELS = 12_000_000;

/** Opens the PDF at `url` with pdf.js. Aborting `signal` closes it and ends its worker. */
export async function openPdfDocument(url, signal) {
  const libraryUrl = new URL(LIBRARY_PATH, window.location.origin).href;
  const pdfjs = await import(/* @metro-ignore */ `${libraryUrl}/legacy/build/pdf.min.mjs`);
  signal.throwIfAborted();
  pdfjs.GlobalWorkerOptions.workerSrc = `${libraryUrl}/legacy/build/pdf.worker.min.mjs`;
  const loadingTask = pdfjs.getDocument({
    url,
    cMapUrl: `${libraryUrl}/cmaps/`,
    iccUrl: `${libraryUrl}/iccs/`,
    standardFontDataUrl: `${libraryUrl}/standard_fonts/`,
    wasmUrl: `${libraryUrl}/wasm/`,
    isEvalSupported: false,
    // Fetches only the byte ranges of the pages that are shown.
    disableAutoFetch: true,
    disableStream: true,
  });
  signal.addEventListener("abort", () => loadingTask.destroy());
  return loadingTask.promise;
}

/** Draws a page, `width` CSS pixels wide, on a new canvas. Resolves to `{ canvas, text }`. */
export async function renderPdfPage(pdf, { pageNumber, width, signal }) {
  const page = await pdf.getPage(pageNumber);
  signal.throwIfAborted();
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (width * window.devicePixelRatio) / pageSize.width,
    Math.sqrt(MAX_CANVAS_PIXELS / (pageSize.width * pageSize.height)),
  );
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;

  const renderTask = page.render({ canvas, viewport });
  signal.addEventListener("abort", () => renderTask.cancel());
  const [{ items }] = await Promise.all([page.getTextContent(), renderTask.promise]);
  page.cleanup();
  return { canvas, text: items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join("") };
}
