import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
// Without these, Expo's command contacts Expo's hosted services.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Starts Expo's command in the project root. `options` are those of `spawn`. */
export function spawnExpo(commandArguments, { env, ...options } = {}) {
  return spawn(process.execPath, [EXPO_CLI, ...commandArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
}

export async function runExpo(commandArguments, options) {
  const [exitCode] = await once(spawnExpo(commandArguments, options), "exit");
  if (exitCode !== 0) throw new Error(`expo ${commandArguments.join(" ")} exited with ${exitCode}`);
}
