import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import pTimeout from "p-timeout";
import { createChatClient } from "./chatClient.js";
import { checkOutcome } from "./checks.js";
import { createCluster, PROCESS_COUNT } from "./cluster.js";
import { createSoakCompany } from "./company.js";
import { actionArbitrary, createWorkload } from "./workload.js";

const BASE_TIMEOUT_MS = 240_000;
const TIMEOUT_PER_ROUND_MS = 30_000;
const PLAN_LENGTH = 300;

const roundArbitrary = fc.record({
  processIndex: fc.nat(PROCESS_COUNT - 1),
  cutDelayMs: fc.integer({ min: 500, max: 1500 }),
  killDelayMs: fc.integer({ min: 500, max: 1500 }),
});

function samplePlan(arbitrary, seed, length = PLAN_LENGTH) {
  return fc.sample(arbitrary, { seed, numRuns: length, unbiased: true });
}

async function runScenario(cluster, signal, { clientCount, roundCount, seed, onRound }) {
  await cluster.start();
  const company = await createSoakCompany(cluster, clientCount);
  const { ledger, runAction } = createWorkload(cluster, company, signal);
  const clients = company.employees.map((user) => createChatClient(cluster, user, signal));
  let isWriting = true;

  async function runEmployee(client, clientIndex) {
    const actions = samplePlan(actionArbitrary, seed * clientCount + clientIndex);
    for (let index = 0; isWriting; index = (index + 1) % actions.length) {
      await runAction(client, actions[index]);
      await sleep(actions[index].pauseMs, null, { signal });
    }
  }

  async function injectFaults() {
    for (const [index, round] of samplePlan(roundArbitrary, seed, roundCount).entries()) {
      for (const client of clients) client.rebalanceSocket();
      await sleep(round.cutDelayMs, null, { signal });
      await cluster.cutDatabaseConnections();
      await sleep(round.killDelayMs, null, { signal });
      // Writes end with the last kill, because a later message would also reveal a lost one.
      isWriting = index < roundCount - 1;
      await cluster.killAndRestartProcess(round.processIndex);
      onRound?.(index + 1, ledger);
    }
  }

  async function runWritesAndChecks() {
    await Promise.all([injectFaults(), ...clients.map(runEmployee)]);
    await checkOutcome({ cluster, clients, ledger });
  }

  // followChat only settles by throwing.
  await Promise.race([runWritesAndChecks(), ...clients.map((client) => client.followChat())]);
  return ledger;
}

/**
 * Runs `clientCount` clients through `roundCount` rounds, each of which cuts the database
 * connections and kills a process. Resolves to the acknowledged writes, or throws what went wrong.
 * `seed` fixes the actions and faults, but not their interleaving.
 */
export async function runSoak(options) {
  const cluster = await createCluster();
  const abortController = new AbortController();
  setMaxListeners(0, abortController.signal);
  try {
    return await pTimeout(runScenario(cluster, abortController.signal, options), {
      milliseconds: BASE_TIMEOUT_MS + options.roundCount * TIMEOUT_PER_ROUND_MS,
    });
  } finally {
    abortController.abort();
    await cluster.stop();
  }
}
