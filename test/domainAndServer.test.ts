// Runs each file as a suite of one process, because loading the server takes seconds.
// A file also runs alone, with `npx tsx --test <file>`.
import { readdirSync } from 'node:fs';
import { describe } from 'node:test';

const testPaths = readdirSync(import.meta.dirname, { recursive: true })
  .filter((filePath) => /^(domain|server)\b.+\.test\.ts$/.test(filePath))
  .sort();

// The imports are sequential, because concurrent ones can register their tests in each other's suite.
for (const testPath of testPaths) {
  await new Promise((resolve) => {
    describe(testPath, () => import(`./${testPath}`).finally(resolve));
  });
}
