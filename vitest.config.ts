import { defineConfig } from 'vitest/config';

const TIME_ZONES = ['UTC', 'America/Los_Angeles'];

export default defineConfig({
  test: {
    projects: [
      // Rules are stated in Japan time, so they must not depend on the zone of the process.
      ...TIME_ZONES.map((timeZone) => ({
        test: {
          name: `domain (${timeZone})`,
          include: ['packages/domain/test/**/*.test.ts'],
          setupFiles: ['packages/domain/test/seed-property-tests.ts'],
          env: { TZ: timeZone },
          testTimeout: 60_000,
        },
      })),
      'apps/*/vitest.config.{ts,mts}',
    ],
  },
});
