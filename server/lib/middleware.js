import helmet from "helmet";
import { ApiError, ERRORS } from "../../common/errors.js";
import { idSchema } from "../../common/validation.js";

const SLOW_REQUEST_MS = 1000;

/** Security headers under which no API response or upload can run as a page. */
export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
});

export function disableCaching(request, response, next) {
  response.setHeader("Cache-Control", "no-store");
  next();
}

/**
 * Logs failed and slow requests by route pattern. URLs can hold search terms, and a log of who
 * called which route when would give away the order of anonymous survey answers.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startTime);
      const status = response.statusCode;
      const level = status >= 400 || durationMs > SLOW_REQUEST_MS ? "info" : "debug";
      logger[level](
        { method: request.method, route: request.route?.path, status, durationMs },
        "Request finished",
      );
    });
    next();
  };
}

/** An `app.param` handler: a path parameter that is not a UUID names nothing, so it gives 404. */
export function validateIdParameter(request, response, next, value, name) {
  const result = idSchema.safeParse(value);
  if (!result.success) throw new ApiError(ERRORS.not_found);
  request.params[name] = result.data;
  next();
}
