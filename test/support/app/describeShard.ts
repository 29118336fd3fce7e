import { readdirSync } from 'node:fs';
import path from 'node:path';

const SHARD_COUNT = 2;
const TEST_DIRECTORY = path.resolve(__dirname, '../..');
// The files in app/native mock modules, so they need their own module registries.
const TEST_PATH_PATTERN = /^(acceptance|app)\/(?!native\/).+\.test\.tsx?$/;

/**
 * Runs a share of the test files as suites of one file, because Jest loads the app again
 * for each file, which takes seconds. A file also runs alone, with `npx jest <file>`.
 */
export function describeShard(shardIndex) {
  const testPaths = readdirSync(TEST_DIRECTORY, { recursive: true })
    .filter((filePath) => TEST_PATH_PATTERN.test(filePath))
    .sort()
    .filter((_filePath, index) => index % SHARD_COUNT === shardIndex);

  describe.each(testPaths)('%s', (testPath) => {
    require(path.join(TEST_DIRECTORY, testPath));
  });
}
