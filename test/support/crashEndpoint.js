import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";

export const CRASH_API_KEY = "a".repeat(32);

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*", "Access-Control-Allow-Headers": "*" };

/** Listens on loopback in place of Bugsnag, and collects the body of each POST in `payloads`. */
export async function startCrashEndpoint() {
  const payloads = [];
  const server = http.createServer(async (request, response) => {
    if (request.method === "POST") payloads.push(JSON.parse(await text(request)));
    response.writeHead(200, { ...CORS_HEADERS, Connection: "close" }).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, payloads, stop: () => server.close() };
}
