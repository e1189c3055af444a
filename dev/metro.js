import { setTimeout as sleep } from "node:timers/promises";
import { createProxyMiddleware } from "http-proxy-middleware";
import { spawnExpo } from "../scripts/expo.js";
import { StartupError } from "../server/lib/errors.js";
import { findFreePort } from "./ports.js";

const METRO_PATH = /^\/(app|assets|_expo|hot|message|symbolicate)(\/|$)|\.(bundle|map)$/;
const POLL_INTERVAL_MS = 250;

/** Metro for the Expo project in dev/, and the proxy that passes the app's requests on to it. */
export async function createMetro() {
  const port = await findFreePort();
  const target = `http://localhost:${port}`;
  const proxy = createProxyMiddleware({
    target,
    pathFilter: (path) => METRO_PATH.test(path),
    pathRewrite: { "^/app/?": "/" },
    // The API's policy allows no scripts.
    on: {
      proxyRes: (proxyResponse, request, response) =>
        response.removeHeader("Content-Security-Policy"),
    },
  });

  async function start() {
    const child = spawnExpo(["start", "dev", "--localhost", "--port", String(port)]);
    process.on("exit", () => child.kill());
    while (!(await fetch(`${target}/status`).catch(() => null))) {
      if (child.exitCode !== null) throw new StartupError("Metro exited; its output is above.");
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return { proxy, start };
}
