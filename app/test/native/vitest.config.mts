import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'native',
    globalSetup: 'support/export-bundles.ts',
    chaiConfig: { truncateThreshold: 2000 },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
