import { groupNameSchema, newUsernameSchema } from "../../../common/admin.js";
import { LANGUAGES } from "../../../common/languages.js";
import { displayNameSchema, emailSchema } from "../../../common/people.js";
import { languageSchema, validateInput } from "../../../common/validation.js";
import { foldKeyword } from "./cells.js";

const ERROR_VALUE = /^(#(N\/A|NV|[A-ZÜ/0]+[!?])|N\/A|n\/a|NULL|NaN)$/;
const DAMAGED_CHARACTER = /[\p{Cc}\uFFFD]/u;
// How a spreadsheet writes a long personnel number, or one that it took for a decimal.
const REFORMATTED_NUMBER = /^\d+([.,]0+|([.,]\d+)?E\+\d+)$/i;

const ROLE_NAMES = {
  employee: "employee staff user member mitarbeiter mitarbeiterin mitarbeitende benutzer",
  editor: "editor redakteur redakteurin redaktion",
  admin: "admin administrator administratorin companyadmin",
};
const ROLES_BY_KEYWORD = new Map(
  Object.entries(ROLE_NAMES).flatMap(([role, names]) =>
    names.split(" ").map((name) => [name, role]),
  ),
);

const [englishNames, germanNames] = ["en", "de"].map(
  (locale) => new Intl.DisplayNames(locale, { type: "language", fallback: "none" }),
);
const LANGUAGES_BY_KEYWORD = new Map(
  LANGUAGES.flatMap(({ code, name }) =>
    [code, name, englishNames.of(code), germanNames.of(code)].map((text) => [
      foldKeyword(text),
      code,
    ]),
  ),
);

/** Returns the canonical form of a BCP 47 tag of an existing language, or undefined. */
function findLanguageTag(text) {
  try {
    const { baseName, language } = new Intl.Locale(languageSchema.parse(text.replace("_", "-")));
    return englishNames.of(language) && baseName;
  } catch {
    return undefined;
  }
}

function parseWithSchema(schema, text) {
  const { data, fields } = validateInput(schema, text);
  if (!fields) return { value: data };
  const { code, limit } = fields.body;
  return { code: code === "invalid" ? "invalid_value" : code, limit };
}

const PARSERS = {
  username: (text) =>
    REFORMATTED_NUMBER.test(text)
      ? { code: "converted_value" }
      : parseWithSchema(newUsernameSchema, text),
  displayName: (text) => parseWithSchema(displayNameSchema, text),
  groups: (text) => parseWithSchema(groupNameSchema, text),
  email: (text) => parseWithSchema(emailSchema, text),
  role(text) {
    const value = ROLES_BY_KEYWORD.get(foldKeyword(text));
    return value ? { value } : { code: "unknown_role" };
  },
  preferredLanguage(text) {
    const value = LANGUAGES_BY_KEYWORD.get(foldKeyword(text)) ?? findLanguageTag(text);
    return value ? { value } : { code: "unknown_language" };
  },
};

/** Parses normalised `text` for `field`. Returns `{ value }`, or a problem's `{ code, limit? }`. */
export function parseCellValue(field, text) {
  if (ERROR_VALUE.test(text)) return { code: "error_value" };
  if (DAMAGED_CHARACTER.test(text)) return { code: "damaged_text" };
  return PARSERS[field](text);
}
