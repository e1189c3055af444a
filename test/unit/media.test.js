import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import fc from "fast-check";
import {
  RESPONSE_TIMEOUT_MS,
  STALL_TIMEOUT_MS,
  withStallTimeout,
} from "../../src/libs/media/stallTimeout.js";
import {
  getImageTarget,
  getVideoTarget,
  MAX_VIDEO_EDGE,
} from "../../src/libs/media/uploadTargets.js";

/** Starts a transfer on mocked timers. It ends only by being aborted. */
function startTransfer(context, options = {}) {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  let transfer;
  const result = withStallTimeout(options, async (parameters) => {
    transfer = parameters;
    await once(transfer.signal, "abort");
    throw transfer.signal.reason;
  });
  return { ...transfer, result };
}

test("a transfer without progress fails as offline", async (context) => {
  const { result } = startTransfer(context);
  context.mock.timers.tick(STALL_TIMEOUT_MS);
  await assert.rejects(result, { code: "offline" });
});

test("a slow transfer continues while it makes progress", (context) => {
  const { signal, onProgress } = startTransfer(context);
  for (const fraction of [0.1, 0.2, 0.3]) {
    context.mock.timers.tick(STALL_TIMEOUT_MS - 1);
    onProgress(fraction);
  }
  assert.equal(signal.aborted, false);
});

test("after the last byte, the longer response timeout applies", (context) => {
  const { signal, onProgress } = startTransfer(context);
  onProgress(1);
  context.mock.timers.tick(RESPONSE_TIMEOUT_MS - 1);
  assert.equal(signal.aborted, false);
});

test("a cancelled transfer is not reported as offline", async (context) => {
  const controller = new AbortController();
  const { result } = startTransfer(context, { signal: controller.signal });
  controller.abort();
  await assert.rejects(result, { name: "AbortError" });
});

test("a video target has even edges within the limit", () => {
  const edge = fc.integer({ min: 1, max: 8192 });
  const property = fc.property(fc.record({ width: edge, height: edge }), (source) => {
    const { width, height } = getVideoTarget(source);
    return [width, height].every(
      (length) => length > 0 && length % 2 === 0 && length <= MAX_VIDEO_EDGE,
    );
  });
  fc.assert(property, { seed: 1 });
});

test("a long screenshot is uploaded unchanged", () => {
  const file = { mimeType: "image/png", sizeBytes: 2_000_000 };
  assert.equal(getImageTarget(file, { width: 1080, height: 4400 }), null);
});
