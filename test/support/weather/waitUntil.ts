import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

/** Polls `getValue`, and returns its first truthy result. */
export async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let value = await getValue();
  while (!value) {
    await setTimeout(25, undefined, { signal });
    value = await getValue();
  }
  return value;
}
