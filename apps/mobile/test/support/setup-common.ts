import { format } from 'node:util';
import '@takeout/domain/test/seed-property-tests';
import { timeoutManager } from '@tanstack/react-query';

// The garbage collection timers of the query cache would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// A warning fails its test. A test that expects one replaces the method with `jest.spyOn`.
const warnings: string[] = [];
console.warn = console.error = (...values: unknown[]) => warnings.push(format(...values));

afterEach(() => {
  jest.useRealTimers();
  expect(warnings.splice(0)).toEqual([]);
});
