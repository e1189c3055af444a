import { LANGUAGES } from "../../common/languages";
import { ROLES } from "../../common/people";
import { LANGUAGE_OPTIONS } from "../constants/languageOptions";
import { i18n } from "../libs/i18n";
import { formatPersonName } from "./format";

export const formatRole = (role) => i18n.t(`adminRoles.${role}`);
export const formatUserStatus = (status) => i18n.t(`adminStatuses.${status}`);
export const formatFieldName = (field) => i18n.t(`adminFields.${field}`);

export function formatLanguage(languageTag) {
  return LANGUAGES.find(({ code }) => code === languageTag)?.name ?? languageTag;
}

export function getRoleOptions() {
  return ROLES.map((role) => ({
    value: role,
    label: formatRole(role),
    hint: i18n.t(`adminRoleHints.${role}`),
  }));
}

/** The interface languages, and `currentTag` if it is another one, as an import can set. */
export function getLanguageOptions(currentTag) {
  const isListed = !currentTag || LANGUAGES.some(({ code }) => code === currentTag);
  return isListed
    ? LANGUAGE_OPTIONS
    : [...LANGUAGE_OPTIONS, { value: currentTag, label: currentTag }];
}

/** The sentence for an audit entry. Each action has an `auditActions.<action>` locale entry. */
export function describeAuditEntry({ action, target, details, users, userCount }) {
  const people =
    users.length === userCount
      ? users.map(formatPersonName).join(", ")
      : i18n.t("people.count", { count: userCount });
  const replace = {
    ...details,
    people,
    name: target?.name,
    role: details.role && formatRole(details.role),
    fields: details.fields?.map(formatFieldName).join(", "),
  };
  return i18n.t(`auditActions.${action}`, { replace, defaultValue: action });
}

export function describeImportProblem(problem) {
  const replace = { ...problem, field: problem.field && formatFieldName(problem.field) };
  return i18n.t(`importProblems.${problem.code}`, { replace });
}
