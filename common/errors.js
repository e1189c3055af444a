/** An error that the API returns as `{ code, message, ...details }` with an HTTP status. */
export class ApiError extends Error {
  constructor({ code, status, message }, details = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/**
 * Builds error definitions from `{ code: [status, message] }`. Each code needs an `errors.<code>`
 * entry in the locale files, because the app shows its own text for it.
 */
export function defineErrors(table) {
  return Object.fromEntries(
    Object.entries(table).map(([code, [status, message]]) => [code, { code, status, message }]),
  );
}

export const ERRORS = defineErrors({
  invalid_input: [400, "Check the marked fields"],
  not_signed_in: [401, "Sign in to continue"],
  forbidden: [403, "You are not allowed to do this"],
  not_found: [404, "This item is not available"],
  id_taken: [409, "This id is already in use"],
  too_large: [413, "The request is too large"],
  rate_limited: [429, "Too many requests, try again shortly"],
  internal: [500, "Something went wrong, try again"],
  unavailable: [503, "The server is busy, try again"],
});
