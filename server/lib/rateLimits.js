import { RateLimiterMemory, RateLimiterRedis } from "rate-limiter-flexible";
import { ApiError, ERRORS } from "../../common/errors.js";

export const MAX_REQUESTS_PER_MINUTE = 12_000;

function createLimitError({ msBeforeNext }) {
  return new ApiError(ERRORS.rate_limited, { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
}

/** Allows `maxCount` events a key in `windowSeconds`: across processes with `redis`, else in this one. */
export function createRateLimit({ name, maxCount, windowSeconds, redis }) {
  const options = { keyPrefix: `everyhand:${name}`, points: maxCount, duration: windowSeconds };
  const memoryLimiter = new RateLimiterMemory(options);
  const limiter = redis
    ? new RateLimiterRedis({
        ...options,
        storeClient: redis,
        useRedisPackage: true,
        rejectIfRedisNotReady: true,
        insuranceLimiter: memoryLimiter,
      })
    : memoryLimiter;

  return {
    /** Counts an event, and throws 429 when it exceeds the limit. */
    async countEvent(key) {
      const usage = await limiter.penalty(key);
      if (usage.consumedPoints > maxCount) throw createLimitError(usage);
    },
    /** Throws 429 when the limit is used up, without counting. */
    async requireCapacity(key) {
      const usage = await limiter.get(key);
      if (usage?.consumedPoints >= maxCount) throw createLimitError(usage);
    },
  };
}

/**
 * Middleware that limits each user's reads and, separately, writes. It counts per process, to spare
 * each request a round trip.
 */
export function createRequestLimiter() {
  const requestLimit = createRateLimit({
    name: "requests",
    maxCount: MAX_REQUESTS_PER_MINUTE,
    windowSeconds: 60,
  });
  return async (request, response, next) => {
    const kind = request.method === "GET" ? "read" : "write";
    await requestLimit.countEvent(`${kind}:${request.user.id}`);
    next();
  };
}
