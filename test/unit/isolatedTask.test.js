import assert from "node:assert/strict";
import { test } from "node:test";
import { runIsolatedTask, TaskLimitError } from "../../server/lib/isolatedTask.js";

const ERRORS_URL = import.meta.resolve("../../common/errors.js");

function runSource(source, { parameters = [], timeoutMs = 60_000 } = {}) {
  const moduleUrl = new URL(`data:text/javascript,${encodeURIComponent(source)}`);
  return runIsolatedTask({ moduleUrl, functionName: "default", parameters, timeoutMs });
}

test("a result larger than the pipe's buffer arrives complete", async () => {
  const bytes = Buffer.alloc(5_000_000, "a");
  const result = await runSource("export default (bytes) => bytes", { parameters: [bytes] });
  assert.ok(bytes.equals(result));
});

test("an ApiError keeps its code and details", async () => {
  const source = `import { ApiError, ERRORS } from "${ERRORS_URL}";
    export default () => { throw new ApiError(ERRORS.too_large, { limit: 3 }); }`;
  await assert.rejects(runSource(source), {
    name: "ApiError",
    code: "too_large",
    details: { limit: 3 },
  });
});

test("any other error keeps its message", async () => {
  const source = 'export default () => { throw new Error("No space left"); }';
  await assert.rejects(runSource(source), /No space left/);
});

test("a task that blocks beyond its timeout is killed", async () => {
  const source = "export default () => { while (true); }";
  await assert.rejects(runSource(source, { timeoutMs: 100 }), TaskLimitError);
});
