// runTestFiles.js, with one Chromium kept open for all files.

import { acquireChromium, releaseChromium } from "./chromium.js";

await acquireChromium();
await import("./runTestFiles.js");
await releaseChromium();
