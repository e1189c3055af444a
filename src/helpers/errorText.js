import { i18n } from "../libs/i18n";

/** The text for a field error, a `{ code, ...params }`, in the interface language. */
export function describeFieldError({ code, ...params }) {
  return i18n.t([`validation.${code}`, "validation.invalid"], { replace: params });
}

/** The text for an ApiError, or for its JSON as the outbox stores it, in the interface language. */
export function describeError(error) {
  const details = error.details ?? error;
  const [fieldError] = Object.values(details.fields ?? {});
  if (fieldError) return describeFieldError(fieldError);
  return i18n.t([`errors.${error.code}`, "errors.internal"], { replace: details });
}
