import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { runExpo } from "./expo.js";

// Checks that the iOS and Android bundles build, which catches imports that only the web resolves.
// Hermes has no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
const outputDirectory = await mkdtemp(path.join(tmpdir(), "everyhand-bundles-"));
try {
  await runExpo([
    "export",
    ...["--platform", "ios", "--platform", "android"],
    ...["--output-dir", outputDirectory],
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]);
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
