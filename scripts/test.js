// Runs the suites side by side and adds up their results; with `long`, those that are too slow for every change.
// Where CI is set, a skipped test is a failure.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative } from 'node:path';
import { scratchFolder } from './lib/files.js';
import { install } from './lib/install.js';
import { app, installed, root } from './lib/programs.js';
import { buildServer, buildWeb } from './lib/targets.js';

install();
buildServer();

const { tsImport } = await import('tsx/esm/api');
const { postgresPrograms } = await tsImport('../server/test/support/cluster.ts', import.meta.url);
const { launchOptions } = await tsImport('../e2e/support/browser.ts', import.meta.url);
const hasBrowser = launchOptions.executablePath !== undefined;
const long = process.argv[2] === 'long';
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

const vitest = (name, ...options) => ({
  name,
  command: (report) => [
    join(installed('vitest/package.json'), '../vitest.mjs'),
    ...['run', ...options, '--reporter=default', '--reporter=json', `--outputFile.json=${report}`],
  ],
  read: jestResults,
});

const suites = [
  vitest('Rules and server'),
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

async function run({ name, cwd = root, command, read }) {
  console.log(`Running: ${name}`);
  const [report, log] = ['report.json', 'log'].map((file) => join(scratchFolder(), file));
  const output = openSync(log, 'w');
  const [status] = await once(
    spawn(process.execPath, command(report), {
      cwd,
      stdio: ['ignore', output, output],
      env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    }),
    'exit',
  );
  closeSync(output);
  console.log(`\n== ${name}\n${readFileSync(log, 'utf8')}`);
  const result = existsSync(report)
    ? read(JSON.parse(readFileSync(report, 'utf8')))
    : { passed: 0, failed: 0, skipped: 0, failures: [] };
  // A suite can break outside any test, as when a file does not load.
  return { name, ...result, failed: Math.max(result.failed, status === 0 ? 0 : 1) };
}

async function inTurn(some) {
  const results = [];
  for (const suite of some) results.push(await run(suite));
  return results;
}

// Browsers spend much of their time waiting. On fewer cores, sharing them would only make tests time out.
const lanes = availableParallelism() >= 4 ? [suites.slice(0, -1), suites.slice(-1)] : [suites];
const longLane = [vitest('Planted faults, long crash rounds, and the server on PGlite', '--mode=long')];
const results = (await Promise.all((long ? [longLane] : lanes).map(inTurn))).flat();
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
