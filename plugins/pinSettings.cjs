const { isIP } = require("node:net");

const PIN_PATTERN = /^[A-Za-z0-9+/]{43}=$/;
const PIN_VARIABLES = ["SERVER_PIN", "SERVER_BACKUP_PIN"];

function isPinnableOrigin(serverUrl) {
  if (!URL.canParse(serverUrl)) return false;
  const { protocol, origin, hostname } = new URL(serverUrl);
  // iOS pins by host name only, and would leave an IP address unpinned.
  const isIpAddress = isIP(hostname.replace(/^\[|\]$/g, "")) !== 0;
  return protocol === "https:" && origin === serverUrl && !isIpAddress;
}

/** Returns the server's `{ hostname, pins }`, or throws an error that names each invalid variable. */
function readPinSettings(environment) {
  const serverUrl = environment.EXPO_PUBLIC_SERVER_URL;
  const pins = PIN_VARIABLES.map((name) => environment[name]);
  const problems = [];
  if (!isPinnableOrigin(serverUrl)) {
    problems.push(
      "EXPO_PUBLIC_SERVER_URL must be an https address with a host name and no path or final slash, such as https://everyhand.example.com.",
    );
  }
  for (const name of PIN_VARIABLES) {
    if (!PIN_PATTERN.test(environment[name])) {
      problems.push(`${name} must be a pin as "npm run pin" prints it.`);
    }
  }
  if (pins[0] && pins[0] === pins[1])
    problems.push("SERVER_BACKUP_PIN must differ from SERVER_PIN.");
  if (problems.length > 0) throw new Error([...problems, "See docs/phones.md."].join("\n"));
  return { hostname: new URL(serverUrl).hostname, pins };
}

module.exports = { readPinSettings };
