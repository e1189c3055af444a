import { parseArgs } from "node:util";
import { runCommand, StartupError } from "../../server/lib/errors.js";
import { SKIP_WITHOUT_REDIS } from "../support/redis.js";
import { runSoak } from "./runSoak.js";

const OPTIONS = {
  clients: { type: "string", default: "200" },
  rounds: { type: "string", default: "20" },
  seed: { type: "string", default: "1" },
};

function readPositiveInteger(values, name) {
  if (/^[1-9]\d{0,5}$/.test(values[name])) return Number(values[name]);
  throw new StartupError(`--${name} must be an integer from 1 to 999999.`);
}

function formatCounts(ledger) {
  return Object.entries(ledger)
    .map(([name, items]) => `${items.length} ${name}`)
    .join(", ");
}

await runCommand(async () => {
  const { values } = parseArgs({ options: OPTIONS });
  if (SKIP_WITHOUT_REDIS) throw new StartupError("The soak needs redis-server on PATH.");
  const ledger = await runSoak({
    clientCount: readPositiveInteger(values, "clients"),
    roundCount: readPositiveInteger(values, "rounds"),
    seed: readPositiveInteger(values, "seed"),
    onRound: (roundNumber, writes) => console.log(`Round ${roundNumber}: ${formatCounts(writes)}`),
  });
  console.log(`Passed with seed ${values.seed}: ${formatCounts(ledger)}, each stored once.`);
});
