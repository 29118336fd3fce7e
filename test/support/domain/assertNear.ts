import assert from 'node:assert/strict';

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, received ${actual}`,
  );
}

export function assertTimeNear(actual, expected, toleranceMinutes) {
  const [actualDate, expectedDate] = [new Date(actual), new Date(expected)];
  assert.ok(
    Math.abs(actualDate - expectedDate) <= toleranceMinutes * 60_000,
    `Expected ${expectedDate.toJSON()} ± ${toleranceMinutes} min, received ${actualDate.toJSON()}`,
  );
}
