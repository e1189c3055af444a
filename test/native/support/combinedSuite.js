// Jest loads and compiles the whole app again for each test file. `npm test` runs this file in place
// of those that can share one copy.

import { readdirSync } from "node:fs";
import path from "node:path";
// Imported here so that its afterEach hook applies to every file.
import "./app";
import { ISOLATED_FILE_NAMES } from "./isolatedFiles";

const TEST_DIRECTORY = path.join(__dirname, "..");

const fileNames = readdirSync(TEST_DIRECTORY, { recursive: true }).filter(
  (fileName) => fileName.endsWith(".test.js") && !ISOLATED_FILE_NAMES.includes(fileName),
);

describe.each(fileNames)("%s", (fileName) => {
  // An assertion on a mock's calls must not see those of an earlier file.
  beforeAll(() => void jest.clearAllMocks());
  require(path.join(TEST_DIRECTORY, fileName));
});
