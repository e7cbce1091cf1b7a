import { defineProject } from 'vitest/config';

// The contract suite starts the real server, so it runs under Vitest. Jest runs the app's tests.
export default defineProject({
  test: {
    name: 'contract',
    include: ['test/contract/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
