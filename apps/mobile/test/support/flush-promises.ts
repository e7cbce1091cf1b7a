import { setImmediate } from 'node:timers/promises';

/** Resolves when every promise chain that waits for no timer or held response has run. */
export function flushPromises() {
  return setImmediate();
}
