import { runExpo } from "./expo.js";

await runExpo(["export", "--platform", "web", "--output-dir", "dist"]);
