import { defineConfig } from 'vitest/config';

/** These start whole programs or PostgreSQL servers of their own, or read large files. */
const slow = [
  '**/{exactness,import}/**',
  '**/{command*,serve,failover,restore,uploads}.test.ts',
  'stand-in/**',
];

export default defineConfig(({ mode }) => ({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['{server,stand-in}/test/**/*.test.ts'],
          exclude: mode === 'quick' ? slow : [],
          isolate: mode !== 'quick',
          provide: { oneEngine: mode === 'quick' || process.env.ENGINE === 'postgres' },
          globalSetup: 'server/test/support/global-setup.ts',
          // A zone far from India's shows any date that a driver or the server would move.
          env: { TZ: 'America/Toronto' },
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
      ...(mode === 'quick' ? [] : ['app/test/native/vitest.config.mts']),
    ],
  },
}));
