import pino from "pino";

/** Drops the message, because messages of pg and parser errors quote the offending value. */
function serializeError(error) {
  return {
    type: error?.name,
    code: error?.code,
    constraint: error?.constraint,
    routine: error?.routine,
    stack: error?.stack?.replace(error.message, "").split("\n").slice(1),
  };
}

/** Creates the JSON logger. Log ids, counts and codes, never secrets or what people wrote. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
