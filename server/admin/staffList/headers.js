import { IMPORT_FIELDS } from "../../../common/adminImport.js";
import { foldKeyword } from "./cells.js";
import { createProblem } from "./errors.js";

/** The usual English and German headers of each field. An earlier one wins over a later one. */
const HEADER_NAMES = {
  username: `username, benutzername, nutzername, login, login name, anmeldename, user id,
    benutzerkennung, kennung, user, benutzer, personnel number, personnel no, employee id,
    employee number, employee no, staff id, staff number, staff no, personalnummer, personalnr,
    pers nr, mitarbeiternummer, mitarbeiternr, mitarbeiter id`,
  displayName: `display name, anzeigename, full name, vollständiger name, voller name,
    vor- und nachname, employee name, mitarbeitername, name`,
  firstName: "first name, given name, forename, vorname",
  lastName: "last name, surname, family name, nachname, familienname, zuname",
  groups: `groups, gruppen, group, gruppe, group names, teams, team, departments, department,
    abteilungen, abteilung`,
  role: "role, rolle, user role, benutzerrolle, berechtigung",
  preferredLanguage: "preferred language, language, sprache, bevorzugte sprache, locale, lang",
  email: "email, email address, email adresse, mail, mailadresse, work email",
};

const HEADERS_BY_KEYWORD = new Map(
  Object.entries(HEADER_NAMES).flatMap(([field, names]) =>
    names.split(",").map((name, rank) => [foldKeyword(name), { field, rank }]),
  ),
);

/** Ignores a note in brackets and a counter, as in "E-mail (optional)" and "Group 2". */
function matchHeader(header) {
  return HEADERS_BY_KEYWORD.get(foldKeyword(header.split("(")[0]).replace(/\d\d?$/, ""));
}

/** Returns the field of each of `headers`, or null for a column that is not imported. */
export function suggestMapping(headers) {
  const matches = headers.map(matchHeader);
  const isOutranked = ({ field, rank }) =>
    matches.some((other) => other?.field === field && other.rank < rank);
  const mapping = matches.map((match) => (match && !isOutranked(match) ? match.field : null));
  // Beside "Vorname", a German list's "Name" is the last name.
  const nameIndex = headers.findIndex((header) => foldKeyword(header) === "name");
  if (nameIndex >= 0 && mapping.includes("firstName") && !mapping.includes("lastName")) {
    mapping[nameIndex] = "lastName";
  }
  return mapping;
}

export function listMappingProblems(mapping) {
  const countColumns = (field) => mapping.filter((mappedField) => mappedField === field).length;
  // Half a name would overwrite everyone's full name.
  const needsBothNames =
    !mapping.includes("displayName") &&
    (mapping.includes("firstName") || mapping.includes("lastName"));
  const requiredFields = needsBothNames ? ["username", "firstName", "lastName"] : ["username"];
  return [
    ...requiredFields
      .filter((field) => countColumns(field) === 0)
      .map((field) => createProblem("column_missing", { field })),
    ...IMPORT_FIELDS.filter((field) => field !== "groups" && countColumns(field) > 1).map((field) =>
      createProblem("column_repeated", { field }),
    ),
  ];
}
