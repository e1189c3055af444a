import { readFile } from "node:fs/promises";
import { parentPort, workerData } from "node:worker_threads";
import { readTextPrefix } from "../../media/text.js";

const MAX_BYTES_PER_CHARACTER = 3;
const LINE_END_HYPHEN = /(?<=\p{L})-\n(?=\p{Ll})/gu;

const { filePath, format, maxTextLength } = workerData;

// Each reader imports its own library, because loading one takes longer than reading most files.
async function* readPdfPages() {
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ data: new Uint8Array(await readFile(filePath)) }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    page.cleanup();
    const text = items.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join("");
    yield text.replace(LINE_END_HYPHEN, "");
  }
}

async function* readWordParts() {
  const { default: WordExtractor } = await import("word-extractor");
  const document = await new WordExtractor().extract(filePath);
  // By default, the library replaces typographic quotes and dashes.
  const options = { filterUnicode: false };
  yield document.getBody(options);
  yield document.getTextboxes(options);
  yield document.getFootnotes(options);
  yield document.getEndnotes(options);
  yield document.getHeaders(options);
}

async function* readPlainText() {
  yield (await readTextPrefix(filePath, maxTextLength * MAX_BYTES_PER_CHARACTER)).text;
}

const READERS = { pdf: readPdfPages, word: readWordParts, text: readPlainText };

let remainingLength = maxTextLength;
for await (const part of READERS[format]()) {
  const text = `${part}\n`.slice(0, remainingLength);
  parentPort.postMessage(text);
  remainingLength -= text.length;
  if (remainingLength === 0) break;
}
