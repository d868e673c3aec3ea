import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const LONG = '**/*.long.test.ts';

/** These start whole programs or PostgreSQL servers of their own, or read large files. */
const slow = ['**/{exactness,import,cli,upgrade}/**', '**/{command*,uploads}.test.ts', 'stand-in/**'];

const forBothEngines = () =>
  readdirSync(join(import.meta.dirname, 'server/test'), { recursive: true, encoding: 'utf8' })
    .map((file) => `server/test/${file}`)
    .filter(
      (file) =>
        file.endsWith('.test.ts') &&
        readFileSync(join(import.meta.dirname, file), 'utf8').includes('describeOnBoth('),
    );

const onServer = (name: string, engine: 'PostgreSQL' | 'PGlite', files: object) => ({
  test: {
    name,
    provide: { engine },
    globalSetup: 'server/test/support/global-setup.ts',
    // A zone far from India's shows any date that a driver or the server would move.
    env: { TZ: 'America/Toronto' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each suite has a database of its own, and loading the server anew for each file would take a fifth of the time.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    ...files,
  },
});

const core = { test: { name: 'core', include: ['core/test/**/*.test.ts'] } };
const include = ['{server,stand-in}/test/**/*.test.ts'];

export default defineConfig(({ mode }) => ({
  test: {
    projects: {
      quick: () => [core, onServer('server', 'PostgreSQL', { include, exclude: [LONG, ...slow] })],
      long: () => [
        onServer('long', 'PostgreSQL', { include: [`server/test/${LONG}`] }),
        onServer('embedded', 'PGlite', { include: forBothEngines() }),
      ],
    }[mode]?.() ?? [
      core,
      onServer('server', 'PostgreSQL', { include, exclude: [LONG] }),
      'app/test/native/vitest.config.mts',
    ],
  },
}));
