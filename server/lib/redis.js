import { createClient } from "redis";
import { StartupError } from "./errors.js";

const RECONNECT_DELAY_MS = 500;

/** Connects to Redis or Valkey. The first attempt must succeed; later losses reconnect for ever. */
export async function connectRedis(redisUrl, logger) {
  let hasConnected = false;
  const redis = createClient({
    url: redisUrl,
    // The Socket.IO adapter reads stream replies in their RESP2 shape.
    RESP: 2,
    socket: { reconnectStrategy: () => hasConnected && RECONNECT_DELAY_MS },
  });
  redis.on(
    "error",
    (error) => hasConnected && logger.warn({ err: error }, "Redis connection lost"),
  );
  try {
    await redis.connect();
  } catch {
    throw new StartupError("Redis is not reachable; start it, or check REDIS_URL.");
  }
  hasConnected = true;
  return redis;
}
