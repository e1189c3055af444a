// A mutation is a function that returns the `{ path?, body?, headers? }` to override in a valid
// request. It is a function so that only the sampled ones are built.
import { readdir } from "node:fs/promises";
import { createFileForm } from "../../../dev/apiClient.js";
import {
  listValuePaths,
  MALFORMED_JSON_VALUES,
  MALFORMED_STRINGS,
  replaceValue,
  UNKNOWN_ID,
} from "./values.js";

const COMMON_DIRECTORY = new URL("../../../common/", import.meta.url);
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const MALFORMED_PATH_SEGMENTS = ["0", "null", "%00", "%E0%A4%A", "..%2F..", "__proto__"];
const BROKEN_JSON_TEXTS = ["", "{", '{"a":', "\ufeff{}", "{}{}", Buffer.from([0x7b, 0xff, 0xfe])];
const MALFORMED_HEADERS = [
  { "Content-Type": "text/plain" },
  { "Content-Type": "application/json; charset=unknown" },
  { "Content-Type": "multipart/form-data" },
  { "Content-Encoding": "gzip" },
  { "Content-Encoding": "unknown" },
  { Authorization: "Bearer" },
  { Authorization: "", Cookie: "everyhand_session=%E0%A4%A; =;" },
  { Range: "bytes=99999999999999999999-" },
  { "If-Match": '"unknown"' },
];
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\na,b';
const BROKEN_MULTIPART_TEXTS = [
  "",
  "--b\r\nno header\r\n\r\n--b--",
  FILE_PART,
  `${FILE_PART}\r\n${FILE_PART}\r\n--b--`,
  `${FILE_PART.replace('"file"', '""')}\r\n--b--`,
  `${FILE_PART.replace('"file"', '"__proto__"')}\r\n--b--`,
];
// The signatures of PNG, JPEG, ZIP, PDF, MP4 and Office 97 files, with no content after them.
const TRUNCATED_FILES = [
  ...["", "00", "89504e470d0a1a0a0000000d49484452", "ffd8ffe00010", "504b0304", "255044462d"],
  ...["000000186674797069736f6d", "d0cf11e0a1b11ae1"],
].map((hex) => Buffer.from(hex, "hex"));

const OBJECT_SCHEMAS = [];
for (const fileName of await readdir(COMMON_DIRECTORY)) {
  for (const exportedValue of Object.values(await import(new URL(fileName, COMMON_DIRECTORY)))) {
    if (exportedValue.shape) OBJECT_SCHEMAS.push(exportedValue);
  }
}

/** The paths of the values in `body`, and of the optional fields of common/ schemas that it fits. */
export function listFieldPaths(body) {
  const presentNames = Object.keys(body);
  const schemaNames = OBJECT_SCHEMAS.filter((schema) => schema.safeParse(body).success)
    .map((schema) => Object.keys(schema.shape))
    .filter(
      (names) => presentNames.length > 0 && presentNames.every((name) => names.includes(name)),
    )
    .flat();
  const absentNames = [...new Set(["id", ...schemaNames])].filter((name) => !(name in body));
  return [...listValuePaths(body), ...absentNames.map((name) => [name])];
}

function listPathMutations({ path }, foreignIds) {
  return (path.match(UUID) ?? []).flatMap((id) =>
    [...MALFORMED_PATH_SEGMENTS, UNKNOWN_ID, ...foreignIds].map((segment) => () => ({
      path: path.replace(id, segment),
    })),
  );
}

function setParameter(path, name, values) {
  const [pathname, query] = path.split("?");
  const parameters = new URLSearchParams(query);
  parameters.delete(name);
  for (const value of values) parameters.append(name, value);
  return { path: `${pathname}?${parameters}` };
}

function listQueryMutations({ path }, parameterNames) {
  const valueLists = [...MALFORMED_STRINGS.map((value) => [value]), [], ["1", "2"]];
  return parameterNames.flatMap((name) =>
    valueLists.map((values) => () => setParameter(path, name, values)),
  );
}

function listCursorMutations({ path }, parameterNames) {
  if (!parameterNames.includes("after")) return [];
  const sortKeys = [...MALFORMED_STRINGS, null, -1, 1.5, Number.MAX_SAFE_INTEGER].flatMap(
    (value) => [
      value,
      [value, UNKNOWN_ID],
      [1, value, UNKNOWN_ID],
      [true, value, UNKNOWN_ID],
      [value, "a", UNKNOWN_ID],
    ],
  );
  return sortKeys
    .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("base64url"))
    .map((cursor) => () => setParameter(path, "after", [cursor]));
}

function listFieldMutations(body, foreignIds) {
  const idValues = foreignIds.flatMap((id) => [`"${id}"`, `["${id}"]`]);
  return listFieldPaths(body).flatMap((fieldPath) =>
    [...MALFORMED_JSON_VALUES, ...idValues].map((valueJson) => () => ({
      body: replaceValue(body, fieldPath, valueJson),
    })),
  );
}

function listFormMutations(form) {
  const file = form.get("file");
  function addField(name, value) {
    const body = createFileForm(file.name, file);
    body.append(name, value);
    return { body };
  }
  return MALFORMED_STRINGS.flatMap((text) => [
    () => ({ body: createFileForm(text, file) }),
    () => addField(text, "a"),
    ...["id", "name", "name[a]", "encoding", "mapping"].map((name) => () => addField(name, text)),
  ]);
}

function listBodyMutationGroups({ method, body = {} }, foreignIds) {
  if (method === "GET") return [];
  const replacements = [...BROKEN_JSON_TEXTS, ...MALFORMED_JSON_VALUES, undefined].map(
    (text) => () => ({ body: text }),
  );
  if (!(body instanceof FormData)) return [replacements, listFieldMutations(body, foreignIds)];

  const headers = { "Content-Type": "multipart/form-data; boundary=b" };
  return [
    replacements,
    listFormMutations(body),
    TRUNCATED_FILES.map((bytes) => () => ({ body: createFileForm("file", bytes) })),
    BROKEN_MULTIPART_TEXTS.map((text) => () => ({ body: text, headers })),
  ];
}

/**
 * The mutations of a valid `request`, grouped by the part that they change. `parameterNames` are
 * the route's query parameters, and `foreignIds` name entities that exist but belong elsewhere.
 */
export function listMutationGroups(request, { parameterNames, foreignIds }) {
  return [
    listPathMutations(request, foreignIds),
    listQueryMutations(request, parameterNames),
    listCursorMutations(request, parameterNames),
    MALFORMED_HEADERS.map((headers) => () => ({ headers })),
    ...listBodyMutationGroups(request, foreignIds),
  ];
}
