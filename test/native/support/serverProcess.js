import { once } from "node:events";
import express from "express";
import { startTestServer } from "../../support/testServer.js";

// Jest cannot load the server's ES modules, so the server runs in this process. Tests call its
// fixture functions through a second loopback port.
const server = await startTestServer();
const FIXTURE_FUNCTIONS = {
  createUser: server.createUser,
  createGroup: server.createGroup,
  queryRows: server.database.queryRows,
  takeMail: server.takeMail,
};

const fixtureServer = express()
  .post("/:name", express.json(), async (request, response) => {
    response.json(await FIXTURE_FUNCTIONS[request.params.name](...request.body));
  })
  .listen(0, "127.0.0.1");
// A worker that is busy compiling would miss the close of an idle connection, and reuse it.
fixtureServer.keepAliveTimeout = 0;
await once(fixtureServer, "listening");

process.send({
  serverUrl: server.url,
  fixtureUrl: `http://127.0.0.1:${fixtureServer.address().port}`,
});
await once(process, "disconnect");
await server.stop();
process.exit(0);
