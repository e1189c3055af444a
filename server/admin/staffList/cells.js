import { foldText } from "../../../common/text.js";

// Zero-width space, direction marks, byte-order mark and soft hyphen. Joiners belong to the text.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF\u00AD]/g;
const QUOTED_NAME = /"((?:[^"]|"")*)"/;

/** Removes what saving and pasting add to a cell's text. A lone dash stands for an empty cell. */
export function normalizeCell(text) {
  const trimmedText = text.replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim();
  return /^[-–—]$/.test(trimmedText) ? "" : trimmedText.normalize("NFC");
}

/** Reduces a header or keyword to lower-case letters and digits without accents. */
export function foldKeyword(text) {
  return foldText(text).replace(/[^\p{L}\p{N}]/gu, "");
}

/** Joins group names for one cell, so that `splitGroupNames` returns them again. */
export function joinGroupNames(names) {
  const quoteName = (name) => (/[;|,"\n]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name);
  return names.map(quoteName).join("; ");
}

/** Splits at semicolons, bars and line breaks, or at commas when the cell has none of those. */
export function splitGroupNames(text) {
  const unquotedText = text.replace(new RegExp(QUOTED_NAME, "g"), "");
  const separators = /[;|\n]/.test(unquotedText.trim()) ? ";|\n" : ",";
  const pattern = new RegExp(
    ` *${QUOTED_NAME.source} *(?=[${separators}]|$)|[^${separators}]+`,
    "g",
  );
  return [...text.matchAll(pattern)]
    .map(([name, quotedName]) => normalizeCell(quotedName?.replaceAll('""', '"') ?? name))
    .filter(Boolean);
}
