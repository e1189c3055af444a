import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { findFreePort } from "../../dev/ports.js";
import { waitUntil } from "./waitUntil.js";

/** The `skip` option of a test that needs Redis. */
export const SKIP_WITHOUT_REDIS =
  spawnSync("redis-server", ["--version"]).status !== 0 && "redis-server is not on PATH";

/** Starts a private Redis on loopback, so that a test may stop it. */
export async function startRedis(port) {
  const listenPort = port ?? (await findFreePort());
  const child = spawn("redis-server", ["--bind", "127.0.0.1", "--port", listenPort, "--save", ""]);
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  await waitUntil(() => output.includes("Ready to accept connections"));

  async function stop() {
    child.kill();
    await once(child, "exit");
  }

  return { url: `redis://127.0.0.1:${listenPort}`, port: listenPort, stop };
}
