import { fork } from "node:child_process";
import { once } from "node:events";
import { constants, setPriority } from "node:os";
import { TranslationError } from "../TranslationError.js";

const CHILD_URL = new URL("child.js", import.meta.url);
const DEFAULT_LIMITS = {
  batchTimeoutMs: 60_000,
  idleTimeoutMs: 10 * 60_000,
  maxResidentBytes: 1.5 * 1024 ** 3,
};

/**
 * Runs the engine in a child process, one batch at a time. The process starts on demand. It is
 * killed when it exceeds one of `limits`, since WebAssembly never returns memory to the system.
 */
export function createEngineProcess({ modelsDirectory, logger, limits }) {
  const { batchTimeoutMs, idleTimeoutMs, maxResidentBytes } = { ...DEFAULT_LIMITS, ...limits };
  let engine;
  let timer;

  function startEngine() {
    // The engine's error output quotes the text, so it is discarded.
    const child = fork(CHILD_URL, [modelsDirectory], { execArgv: [], stdio: "ignore" });
    const abortController = new AbortController();
    const { signal } = abortController;

    function killProcess(reason) {
      if (signal.aborted) return;
      abortController.abort(reason);
      child.kill("SIGKILL");
      logger.info({ enginePid: child.pid, reason }, "Translation engine stopped");
    }

    child.on("exit", () => killProcess("engine_exited"));
    child.on("error", () => killProcess("engine_exited"));
    // On a saturated machine, the server's own requests get the processor first.
    if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
    logger.info({ enginePid: child.pid }, "Translation engine started");
    return { child, signal, killProcess };
  }

  function scheduleKill(reason, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(engine.killProcess, delayMs, reason).unref();
  }

  async function translateBatch(sentences, modelNames) {
    if (!engine || engine.signal.aborted) engine = startEngine();
    const { child, signal, killProcess } = engine;
    scheduleKill("engine_timeout", batchTimeoutMs);
    child.send({ sentences, modelNames });
    const [reply] = await once(child, "message", { signal }).catch(() => {
      throw new TranslationError(signal.reason);
    });
    scheduleKill("idle_timeout", idleTimeoutMs);
    if (reply.residentBytes > maxResidentBytes) killProcess("memory_limit");
    return reply.translations;
  }

  return { translateBatch, stop: () => engine?.killProcess("server_stopped") };
}
