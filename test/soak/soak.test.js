import { test } from "node:test";
import { SKIP_WITHOUT_REDIS } from "../support/redis.js";
import { runSoak } from "./runSoak.js";

test(
  "process kills and connection cuts lose and double no write or notification",
  { skip: SKIP_WITHOUT_REDIS },
  async () => {
    await runSoak({ clientCount: 20, roundCount: 2, seed: 1 });
  },
);
