import { randomUUID } from "node:crypto";
import { strToU8, zipSync } from "fflate";
import { createFileForm } from "../../../dev/apiClient.js";

const RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const STYLES = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`;

export const createUsername = () => `user-${randomUUID()}`;

/** Creates a user through the API, and returns them with their `temporaryPassword`. */
export function createAccount(admin, overrides) {
  return admin.create("/users", {
    username: createUsername(),
    displayName: "New Person",
    ...overrides,
  });
}

/** Posts `content` as a staff list. `options` become the query, such as `{ apply: true }`. */
export function postStaffList(admin, content, options = {}) {
  return admin.post(
    `/users/import?${new URLSearchParams(options)}`,
    createFileForm("staff", content),
  );
}

export const createDateCell = (serialNumber) => ({ attribute: 's="1"', value: serialNumber });
export const createZeroPaddedCell = (number) => ({ attribute: 's="2"', value: number });
export const createErrorCell = (text) => ({ attribute: 't="e"', value: text });

function formatCell(cell, address) {
  if (typeof cell === "string")
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  return `<c r="${address}" ${cell.attribute ?? ""}><v>${cell.value ?? cell}</v></c>`;
}

function formatSheet(rows) {
  const formatRow = (cells, rowIndex) => {
    const getAddress = (index) => `${String.fromCharCode(65 + index)}${rowIndex + 1}`;
    const content = cells.map((cell, index) => formatCell(cell, getAddress(index))).join("");
    return `<row r="${rowIndex + 1}">${content}</row>`;
  };
  return `<worksheet><sheetData>${rows.map(formatRow).join("")}</sheetData></worksheet>`;
}

/** Builds an .xlsx file from `{ sheetName: rows }`. A cell is a string, number or `create…Cell`. */
export function createWorkbook(rowsBySheetName, extraParts = {}) {
  const names = Object.keys(rowsBySheetName);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = names.map(
    (name, index) =>
      `<Relationship Id="r${index}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  relationships.push(`<Relationship Id="s" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>`);
  const parts = [
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.join("")}</sheets></workbook>`,
    ],
    ["xl/_rels/workbook.xml.rels", `<Relationships>${relationships.join("")}</Relationships>`],
    ["xl/styles.xml", STYLES],
    ...names.map((name, index) => [
      `xl/worksheets/${index}.xml`,
      formatSheet(rowsBySheetName[name]),
    ]),
  ];
  const encodedParts = Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)]));
  return Buffer.from(zipSync({ ...encodedParts, ...extraParts }, { level: 1 }));
}
