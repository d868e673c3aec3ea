// Runs every suite and adds up their results. Where CI is set, a skipped test is a failure.
import { existsSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { scratchFolder } from './lib/files.js';
import { install } from './lib/install.js';
import { app, installed, node, root } from './lib/programs.js';
import { buildServer, buildWeb } from './lib/targets.js';

install();
buildServer();

const { tsImport } = await import('tsx/esm/api');
const { postgresPrograms } = await tsImport('../server/test/support/cluster.ts', import.meta.url);
const { launchOptions } = await tsImport('../e2e/support/browser.ts', import.meta.url);
const hasBrowser = launchOptions.executablePath !== undefined;
if (hasBrowser) buildWeb();

const jestResults = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests + report.numTodoTests,
  failures: report.testResults.flatMap(({ name, assertionResults }) =>
    assertionResults
      .filter(({ status }) => status === 'failed')
      .map(({ fullName, failureMessages }) => ({
        test: `${relative(root, name)}: ${fullName}`,
        cause: failureMessages[0],
      })),
  ),
});

const browserFailures = ({ suites = [], specs = [] }) => [
  ...specs
    .filter(({ ok }) => !ok)
    .map(({ file, title, tests }) => ({
      test: `${file}: ${title}`,
      cause: tests[0].results[0].error?.message,
    })),
  ...suites.flatMap(browserFailures),
];

const suites = [
  {
    name: 'Rules and server',
    command: (report) => [
      join(installed('vitest/package.json'), '../vitest.mjs'),
      ...['run', '--reporter=default', '--reporter=json', `--outputFile.json=${report}`],
    ],
    read: jestResults,
  },
  {
    name: 'App under the Android and iOS presets',
    cwd: app,
    command: (report) => [installed('jest/bin/jest'), '--json', `--outputFile=${report}`],
    read: jestResults,
  },
  {
    name: 'App in a browser',
    // Listing the tests reports each of them as skipped.
    command: () => [
      installed('@playwright/test/cli'),
      ...(hasBrowser ? ['test', '--reporter=list,json'] : ['test', '--list', '--reporter=json']),
    ],
    read: ({ stats, suites }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
      failures: browserFailures({ suites }),
    }),
  },
];

function run({ name, cwd = root, command, read }) {
  console.log(`\n== ${name}`);
  const report = join(scratchFolder(), 'report.json');
  const { status } = node(command(report), {
    cwd,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  const result = existsSync(report)
    ? read(JSON.parse(readFileSync(report, 'utf8')))
    : { passed: 0, failed: 0, skipped: 0, failures: [] };
  // A suite can break outside any test, as when a file does not load.
  return { name, ...result, failed: Math.max(result.failed, status === 0 ? 0 : 1) };
}

const results = suites.map(run);
const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
const skipsForbidden = Boolean(process.env.CI) && total('skipped') > 0;

// The end of a long log is often all that is read, so the failures are named again here.
for (const { test, cause = '' } of results.flatMap(({ failures }) => failures)) {
  console.log(`\nFailed: ${test}\n${cause.split('\n', 8).join('\n')}`);
}
console.log();
console.table(Object.fromEntries(results.map(({ name, ...counts }) => [name, counts])), [
  'passed',
  'failed',
  'skipped',
]);
if (!postgresPrograms()) console.log('Skipped the PostgreSQL tests: PostgreSQL is not installed.');
if (!hasBrowser) console.log('Skipped the browser tests: put Chromium on PATH, or its path in CHROMIUM.');
if (skipsForbidden) console.log('CI is set, so a skipped test fails the run.');
console.log(`${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`);
process.exitCode = total('failed') > 0 || skipsForbidden ? 1 : 0;
