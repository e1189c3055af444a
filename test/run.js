import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import PQueue from "p-queue";
import { ISOLATED_FILE_NAMES } from "./native/support/isolatedFiles.js";
import { createTemplateDatabase } from "./support/templateDatabase.js";

// One task more than cores fills the time that tests spend waiting. Each task has connection pools,
// and PostgreSQL allows 100 connections by default.
const CONCURRENCY = Math.min(availableParallelism() + 1, 4);
const TASK_TIMEOUT_MS = 20 * 60_000;
// A larger young generation means fewer collections of Babel's and React's short-lived objects.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`;

const taskQueue = new PQueue({ concurrency: CONCURRENCY });
const results = [];

function formatResult({ name, hasPassed, seconds }) {
  return `${hasPassed ? "PASS" : "FAIL"} ${name} (${seconds} s)`;
}

/** Runs Node with `nodeArguments`, and prints its output in one piece when it has exited. */
async function runTask(name, nodeArguments) {
  console.log(`START ${name}`);
  const startTime = Date.now();
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, NODE_OPTIONS },
    timeout: TASK_TIMEOUT_MS,
  });
  const chunks = [];
  child.stdout.on("data", (chunk) => chunks.push(chunk));
  child.stderr.on("data", (chunk) => chunks.push(chunk));
  const [exitCode] = await once(child, "close");

  const seconds = Math.round((Date.now() - startTime) / 1000);
  const result = { name, hasPassed: exitCode === 0 && !child.killed, seconds };
  results.push(result);
  console.log(`\n${Buffer.concat(chunks)}${formatResult(result)}\n`);
  return result;
}

function queueTask(name, nodeArguments, priority = 0) {
  return taskQueue.add(() => runTask(name, nodeArguments), { priority });
}

function listTestFiles(suiteName) {
  return readdirSync(path.join("test", suiteName), { recursive: true })
    .filter((fileName) => fileName.endsWith(".test.js"))
    .map((fileName) => path.join("test", suiteName, fileName))
    .sort();
}

function queueNodeTest(suiteName) {
  return queueTask(suiteName, ["--test", "--test-reporter=spec", ...listTestFiles(suiteName)]);
}

/** Divides the files of `suiteName` among CONCURRENCY processes of the script `runnerPath`. */
function queueShards(suiteName, runnerPath, priority) {
  const filePaths = listTestFiles(suiteName);
  const tasks = Array.from({ length: CONCURRENCY }, (_, shardIndex) => {
    const shardPaths = filePaths.filter((_, index) => index % CONCURRENCY === shardIndex);
    const nodeArguments = ["--test-reporter=spec", runnerPath, ...shardPaths];
    return queueTask(`${suiteName} ${shardIndex + 1}/${CONCURRENCY}`, nodeArguments, priority);
  });
  return Promise.all(tasks);
}

async function queueBrowserSuite() {
  // A starting server lists dist/, so the build must not delete it while other suites run.
  rmSync("dist", { recursive: true, force: true });
  const { hasPassed } = await queueTask("web build", ["scripts/buildWeb.js"]);
  if (hasPassed) await queueShards("browser", "test/support/runBrowserTestFiles.js", 1);
}

function queueNativeSuite() {
  const patterns = ["combinedSuite.js", ...ISOLATED_FILE_NAMES].map((name) => `**/${name}`);
  const jestArguments = ["--runInBand", "--testMatch", ...patterns];
  return queueTask("native", ["node_modules/jest/bin/jest.js", ...jestArguments]);
}

// The longest go first, so that the short ones fill the idle cores at the end.
const SUITES = {
  browser: queueBrowserSuite,
  native: queueNativeSuite,
  server: () => queueShards("server", "test/support/runTestFiles.js"),
  unit: () => queueNodeTest("unit"),
  soak: () => queueNodeTest("soak"),
};

const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknownName = suiteNames.find((suiteName) => !Object.hasOwn(SUITES, suiteName));
if (unknownName) throw new Error(`Unknown suite "${unknownName}"; use ${Object.keys(SUITES)}`);

const templateDatabase = await createTemplateDatabase();
process.env.TEST_TEMPLATE_DATABASE = templateDatabase.name;
try {
  await Promise.all(suiteNames.filter((name) => name !== "soak").map((name) => SUITES[name]()));
  // The soak paces its faults by the clock and has the most connections, so it runs alone.
  if (suiteNames.includes("soak")) await SUITES.soak();
} finally {
  await templateDatabase.drop();
}
console.log(results.map(formatResult).join("\n"));
if (results.some(({ hasPassed }) => !hasPassed)) process.exitCode = 1;
