import { pipeline } from "node:stream/promises";
import Papa from "papaparse";

// Papa Parse's default pattern misses a formula in a cell with a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Excel splits a CSV at the locale's list separator, which is ";" where decimals use a comma. */
function getDelimiter(language) {
  return new Intl.NumberFormat(language).format(0.5).includes(",") ? ";" : ",";
}

/**
 * Streams a CSV download for a spreadsheet in `language`. `rowBatches` is an async iterable of
 * arrays of rows. Text that a spreadsheet would evaluate is prefixed with an apostrophe.
 */
export async function sendCsv(response, { fileName, language, header, rowBatches }) {
  const options = {
    delimiter: getDelimiter(language),
    quotes: true,
    escapeFormulae: FORMULA_START,
  };
  const formatRows = (rows) => `${Papa.unparse(rows, options)}\r\n`;
  response.attachment(fileName).type("text/csv; charset=utf-8");
  await pipeline(async function* generateChunks() {
    // Without the byte-order mark, Excel decodes the file with the system code page.
    yield `\uFEFF${formatRows([header])}`;
    for await (const rows of rowBatches) {
      if (rows.length > 0) yield formatRows(rows);
    }
  }, response);
}
