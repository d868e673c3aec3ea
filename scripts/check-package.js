// Installs the packed program outside the checkout, and takes its demo through a leave cycle.
// Give a git URL to install from that instead.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { filesIn, scratchFolder } from './lib/files.js';
import { fail, node, npm, root } from './lib/programs.js';

const office = scratchFolder();
const program = join(office, 'node_modules/.bin/employee-records');

function pack() {
  const folder = scratchFolder();
  npm('pack the program', ['pack', '--pack-destination', folder]);
  return filesIn(folder)[0];
}

function checkCommands() {
  const says = (...args) => node([program, ...args], { cwd: office, stdio: 'pipe', encoding: 'utf8' });
  const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  assert.equal(says('--version').stdout, `${version}\n`);
  assert.match(says('--help').stdout, /demo.*serve.*import/s);
  const shipped = join(office, 'node_modules/employee-records');
  assert.ok(existsSync(join(shipped, 'sql/personnel-role.sql')), 'sql/ ships');
  const trial = says('import', '--dry-run', join(shipped, 'examples/personnel-files'));
  assert.equal(trial.status, 0, trial.stderr);
}

async function printedOrigin(demo) {
  for await (const line of createInterface(demo.stdout)) {
    const [origin] = /http:\/\/[\d.]+:\d+/.exec(line) ?? [];
    if (origin) return origin;
  }
  fail('The demo ended without giving its address.');
}

/** Follows the page to its script, and the script to its fonts and pictures. */
async function checkWebApp(origin) {
  const filesNamedBy = async (path) => {
    const reply = await fetch(origin + path);
    assert.equal(reply.status, 200, path);
    return (await reply.text()).match(/(?<=")\/app\/[^"]+\.(js|ico|woff2|png)(?=")/g) ?? [];
  };
  const files = (await Promise.all((await filesNamedBy('/')).map(filesNamedBy))).flat();
  assert.ok(
    files.some((file) => file.endsWith('.woff2')),
    'the page leads to its fonts',
  );
  await Promise.all(files.map(filesNamedBy));
}

async function signIn(origin, employeeCode) {
  const caller = (headers) => async (path, body) => {
    const reply = await fetch(origin + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    if (!reply.ok) assert.fail(`${path}: ${await reply.text()}`);
    return reply.json();
  };
  const { accessToken } = await caller()('/auth/login', { employeeCode, password: 'service-book' });
  return caller({ authorization: `Bearer ${accessToken}` });
}

async function checkLeaveCycle(origin) {
  const [employee, officer] = [await signIn(origin, '100001'), await signIn(origin, '100002')];
  const year = Number((await employee('/me')).today.slice(0, 4)) + 1;
  async function earnedLeave() {
    const { items } = await employee('/leave-balances');
    const { used, pending } = items.find((item) => item.leaveTypeCode === 'EL' && item.year === year);
    return { used, pending };
  }

  const { id, version } = await employee('/leave-applications', {
    leaveTypeCode: 'EL',
    fromDate: `${year}-03-01`,
    toDate: `${year}-03-05`,
    reason: 'A wedding in the family',
  });
  assert.deepEqual(await earnedLeave(), { used: 0, pending: 5 });
  const approved = await officer(`/approvals/${id}/decision`, { version, decision: 'approve' });
  assert.deepEqual(await earnedLeave(), { used: 5, pending: 0 });
  await employee(`/leave-applications/${id}/cancel`, { version: approved.version, cancelReason: 'Put off' });
  assert.deepEqual(await earnedLeave(), { used: 0, pending: 0 });
}

const source = process.argv[2] ?? pack();
npm(
  'install the program',
  ['install', source, '--prefix', office, '--engine-strict', '--no-audit', '--no-fund'],
  {
    cwd: office,
  },
);
checkCommands();

const demo = spawn(program, ['demo', '--port', '0'], { cwd: office, stdio: ['ignore', 'pipe', 'inherit'] });
const ended = once(demo, 'exit');
try {
  const origin = await printedOrigin(demo);
  await checkWebApp(origin);
  await checkLeaveCycle(origin);
} finally {
  demo.kill();
  await ended;
}
console.log('The installed program served the app, and a leave was applied for, approved and cancelled.');
