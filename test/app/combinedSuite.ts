// Runs each file as a suite of this one, because Jest loads the app again for each file, which takes seconds.
// A file also runs alone, with whole stack traces: `npx jest <file>`.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const TEST_DIRECTORY = path.dirname(__dirname);
// The files in app/native mock modules, so they need their own module registries.
const TEST_PATH_PATTERN = /^(acceptance|app)\/(?!native\/).+\.test\.tsx?$/;

// React captures a stack trace for each element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 3;

const testPaths = readdirSync(TEST_DIRECTORY, { recursive: true })
  .filter((filePath) => TEST_PATH_PATTERN.test(filePath))
  .sort();

describe.each(testPaths)('%s', (testPath) => {
  require(path.join(TEST_DIRECTORY, testPath));
});
