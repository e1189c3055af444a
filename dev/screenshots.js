import sharp from "sharp";
import { createAppBrowser, VIEWPORTS } from "../test/support/browser.js";
import { launchChromium } from "../test/support/chromium.js";
import { startTestServer } from "../test/support/testServer.js";
import { loadSampleCompany } from "./samples/index.js";

const SCALE = 2;
const GAP = 24;

const server = await startTestServer({ hasCompany: false });
await loadSampleCompany(server.database, server.url);
const chromium = await launchChromium();
const browser = createAppBrowser(chromium, server);

async function signInAs(username) {
  const user = await server.database.queryRow("SELECT id FROM users WHERE username = $1", [
    username,
  ]);
  return server.createUserSession(user);
}

async function captureScreen(pageOptions) {
  const page = await browser.openPage({ deviceScaleFactor: SCALE, ...pageOptions });
  await page.waitForLoadState("networkidle");
  return page.screenshot();
}

/** Writes the `screens`, each the options of `openPage`, side by side into one picture. */
async function writeScreenRow(name, viewport, screens) {
  const step = VIEWPORTS[viewport].width * SCALE + GAP;
  const layers = [];
  for (const screen of screens) {
    layers.push({
      input: await captureScreen({ viewport, ...screen }),
      left: GAP + layers.length * step,
      top: GAP,
    });
  }
  const size = {
    width: GAP + layers.length * step,
    height: VIEWPORTS[viewport].height * SCALE + 2 * GAP,
  };
  await sharp({ create: { ...size, channels: 3, background: "#D1D5DB" } })
    .composite(layers)
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}

const employee = await signInAs("maria.santos");
const editor = await signInAs("jonas.weber");
const [chat] = (await employee.get("/chats")).body.items;
await writeScreenRow("phone", "phone", [
  { user: employee, path: "news" },
  { user: employee, path: `chats/${chat.id}`, colorScheme: "dark" },
  { user: employee, path: "documents" },
  { user: employee, path: "cards", colorScheme: "dark" },
]);
await writeScreenRow("desktop", "desktop", [{ user: editor, path: "planner" }]);

await chromium.close();
await server.stop();
