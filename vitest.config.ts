import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['{server,stand-in}/test/**/*.test.ts'],
          globalSetup: 'server/test/support/global-setup.ts',
          // A zone far from India's shows any date that a driver or the server would move.
          env: { TZ: 'America/Toronto' },
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
