import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

// Each test file has a connection pool, and PostgreSQL allows 100 connections by default.
const CONCURRENCY = Math.min(availableParallelism(), 4);
const TEST_FILE_TIMEOUT_MS = 10 * 60_000;

function createNodeTestCommand(directory) {
  const testFiles = readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".test.js"))
    .map((fileName) => path.join(directory, fileName));
  return [
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${CONCURRENCY}`,
    `--test-timeout=${TEST_FILE_TIMEOUT_MS}`,
    ...testFiles,
  ];
}

const COMMANDS_BY_SUITE = {
  unit: [createNodeTestCommand("test/unit")],
  server: [createNodeTestCommand("test/server")],
  soak: [createNodeTestCommand("test/soak")],
  browser: [["scripts/buildWeb.js"], createNodeTestCommand("test/browser")],
  native: [["node_modules/jest/bin/jest.js", `--maxWorkers=${CONCURRENCY}`]],
};

function runSuite(suiteName) {
  const commands = COMMANDS_BY_SUITE[suiteName];
  if (!commands)
    throw new Error(`Unknown suite "${suiteName}"; use ${Object.keys(COMMANDS_BY_SUITE)}`);
  return commands.every(
    (command) => spawnSync(process.execPath, command, { stdio: "inherit" }).status === 0,
  );
}

const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(COMMANDS_BY_SUITE);
const failedSuiteNames = suiteNames.filter((suiteName) => !runSuite(suiteName));
if (failedSuiteNames.length > 0) {
  console.error(`Failed suites: ${failedSuiteNames.join(", ")}`);
  process.exitCode = 1;
}
