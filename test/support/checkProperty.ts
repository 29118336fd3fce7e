import fc from 'fast-check';

/** Runs a fast-check property with a fixed seed. */
export function checkProperty(property, numRuns = 200) {
  return fc.assert(property, { seed: 20270108, numRuns });
}
