const { fork } = require("node:child_process");
const { once } = require("node:events");

module.exports = async function startServerProcess() {
  globalThis.serverProcess = fork(require.resolve("./serverProcess.js"));
  const [addresses] = await Promise.race([
    once(globalThis.serverProcess, "message"),
    once(globalThis.serverProcess, "exit"),
  ]);
  if (!addresses?.serverUrl) throw new Error("The test server exited before listening");
  process.env.EXPO_PUBLIC_SERVER_URL = addresses.serverUrl;
  process.env.FIXTURE_URL = addresses.fixtureUrl;
};
