import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

/**
 * Runs the production entry with exactly `environment`. Resolves to `{ child, port, stop }` once it
 * listens, or rejects with what it printed to stderr.
 */
export async function spawnServer(environment) {
  const child = spawn(process.execPath, ["server/index.js"], {
    env: { HOST: "127.0.0.1", PORT: "0", ...environment },
  });
  const errorOutput = text(child.stderr);
  const exited = once(child, "exit");

  /** Resolves to the exit code. */
  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    return (await exited)[0];
  }

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const entry = JSON.parse(line);
      if (entry.msg === "Listening") resolve(entry.port);
    });
    errorOutput.then((output) => reject(new Error(output.trim())));
  });
  return { child, port, stop };
}
