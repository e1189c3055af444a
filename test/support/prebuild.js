import { once } from "node:events";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { spawnExpo } from "../../scripts/expo.js";

const PROJECT_FILES = ["package.json", "app.config.js", "assets", "plugins"];

export const RELEASE_SETTINGS = {
  APP_VARIANT: "",
  EXPO_PUBLIC_SERVER_URL: "https://everyhand.example.com:8443",
  SERVER_PIN: Buffer.alloc(32, 1).toString("base64"),
  SERVER_BACKUP_PIN: Buffer.alloc(32, 2).toString("base64"),
};

/**
 * Runs `expo prebuild` with `settings` on a temporary copy of the project, because it rewrites
 * package.json. Resolves to `{ directory, remove }`, or rejects with what it printed to stderr.
 */
export async function runPrebuild(settings, platform = "all") {
  const directory = await mkdtemp(path.join(tmpdir(), "everyhand-prebuild-"));
  const remove = () => rm(directory, { recursive: true });
  for (const name of PROJECT_FILES) await cp(name, path.join(directory, name), { recursive: true });
  await symlink(path.resolve("node_modules"), path.join(directory, "node_modules"));

  const child = spawnExpo(["prebuild", "--no-install", "--platform", platform], {
    cwd: directory,
    env: settings,
    stdio: ["ignore", "ignore", "pipe"],
  });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);
  if (exitCode === 0) return { directory, remove };
  await remove();
  throw new Error(errorOutput);
}
