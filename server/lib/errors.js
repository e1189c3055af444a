import { ApiError, ERRORS } from "../../common/errors.js";

export const UNIQUE_VIOLATION = "23505";
// SQLSTATE class 22 is "data exception", such as a NUL character or a timestamp out of range.
const INVALID_DATA_CODE = /^22[0-9A-Z]{3}$/;
// "Program limit exceeded", such as a name whose bytes do not fit into an index entry.
const PROGRAM_LIMIT_CODE = "54000";
// Connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_CODE = /^((08|40|53|57)[0-9A-Z]{3}|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg gives these errors no code.
const TRANSIENT_MESSAGE = /^(Connection terminated|timeout exceeded|Client .* is not queryable)/;

/** An error whose message tells the operator what to change; it is printed without a stack. */
export class StartupError extends Error {}

function isTransientError(error) {
  return (
    TRANSIENT_CODE.test(error.code) ||
    TRANSIENT_MESSAGE.test(error.message) ||
    error.syscall === "connect"
  );
}

/** Maps any thrown value to the ApiError that the client gets, and logs the unexpected ones. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (error.status === 413 || error.code === PROGRAM_LIMIT_CODE)
    return new ApiError(ERRORS.too_large);
  if (error.status === 404) return new ApiError(ERRORS.not_found);
  if (error.status < 500 || INVALID_DATA_CODE.test(error.code)) {
    return new ApiError(ERRORS.invalid_input);
  }
  logger.error({ err: error }, "Request failed");
  return new ApiError(isTransientError(error) ? ERRORS.unavailable : ERRORS.internal);
}

/** Returns `row`, or throws 404 when the entity is missing or invisible. */
export function requireFound(row) {
  if (!row) throw new ApiError(ERRORS.not_found);
  return row;
}

export function createErrorHandler(logger) {
  // Express recognises an error handler by its four parameters.
  return (error, request, response, _next) => {
    const apiError = toApiError(error, logger);
    if (response.headersSent) return response.destroy();
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.setHeader("Retry-After", retryAfterSeconds);
    response.status(apiError.status).type("json").json(apiError);
  };
}

function describeStartupError(error) {
  if (error instanceof StartupError) return error.message;
  if (error.code === "EADDRINUSE") {
    return `Port ${error.port} is in use; stop the other program or set PORT.`;
  }
  if (["ECONNREFUSED", "ENOTFOUND"].includes(error.code) || error.syscall === "connect") {
    return "PostgreSQL is not reachable; start it, or set DATABASE_URL to its address.";
  }
  // SQLSTATE classes 28 and 3D: invalid authorization, unknown database.
  if (/^(28|3D)/.test(error.code) || error.message.startsWith("SASL")) {
    return `PostgreSQL refused the connection (${error.message}); check DATABASE_URL.`;
  }
  if (String(error.code).startsWith("ERR_PARSE_ARGS")) return error.message;
  return null;
}

/** Runs a command's `main`, and exits with one sentence when it fails for a known cause. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    process.stderr.write(`${describeStartupError(error) ?? error.stack}\n`);
    process.exit(1);
  }
}
