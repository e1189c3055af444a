import Papa from "papaparse";

/** Parses an exported file into rows of cells, as a spreadsheet with `delimiter` would split it. */
export function parseCsv(buffer, delimiter = ",") {
  return Papa.parse(buffer.toString("utf8"), { delimiter, skipEmptyLines: true }).data;
}
