import * as fc from 'fast-check';

/** Runs `property` with a fixed seed, so that a failure can be reproduced. */
export function checkProperty(property, numRuns) {
  return fc.assert(property, { seed: 20270110, numRuns });
}
