import { MAX_IMPORT_COLUMNS } from "../../../common/adminImport.js";
import { suggestMapping } from "./headers.js";

/** The header is searched for among this many leading rows that have content. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** Whether `cell` has more than spaces, separators and the dashes of a ruled line. */
export const hasContent = (cell) => /[^\s\-–—_=*+,;|\u200B]/.test(cell);

const countFilledCells = (cells) => cells.filter(hasContent).length;
const countKnownFields = (cells) => new Set(suggestMapping(cells).filter(Boolean)).size;

/**
 * Returns the `{ index, fieldCount, cellCount }` of the header among `cellRows`: the first row with
 * the most known headers, if it has at least two. One match could be data, such as the role "User",
 * so otherwise the header is the first row that is too wide to be a title.
 */
export function findHeaderRow(cellRows) {
  const candidates = cellRows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, index) => ({
    index,
    fieldCount: countKnownFields(cells.slice(0, MAX_IMPORT_COLUMNS)),
    cellCount: countFilledCells(cells),
  }));
  const maxFieldCount = Math.max(2, ...candidates.map(({ fieldCount }) => fieldCount));
  return (
    candidates.find(({ fieldCount }) => fieldCount === maxFieldCount) ??
    candidates.find(({ fieldCount, cellCount }) => fieldCount > 0 || cellCount > 1) ?? {
      index: 0,
      fieldCount: 0,
      cellCount: 1,
    }
  );
}
