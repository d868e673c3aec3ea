import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import axios from 'axios';
import { config } from '../../src/config';

/** Runs the stand-in for this test file, on 10 March 2027. Load the app only after it has started. */
export function withStandIn() {
  let child;
  beforeAll(async () => {
    const args = [
      '--import',
      'tsx',
      'stand-in/src/main.ts',
      '--port',
      '0',
      '--now',
      '2027-03-10T10:00:00+05:30',
    ];
    child = spawn(process.execPath, args, {
      cwd: join(__dirname, '../../..'),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [line] = await once(child.stdout, 'data');
    config.apiUrl = String(line).match(/http:\S+/)[0];
  });
  afterAll(() => void child.kill());
}

export async function api(code, method, url, data?, more = {}) {
  const headers = { Authorization: `Bearer stand-in:${code}`, ...more };
  return (await axios({ baseURL: config.apiUrl, method, url, data, headers })).data;
}

export const failNext = (fault, path = '/', times = 1) =>
  api('', 'POST', '/stand-in/fault', { fault, path, times });

export const applyFor = (code, fromDate, toDate = fromDate) =>
  api(code, 'POST', '/leave-applications', {
    leaveTypeCode: 'EL',
    fromDate,
    toDate,
    reason: 'Apple harvest',
  });

export const approve = ({ id, version }) =>
  api('100002', 'POST', `/approvals/${id}/decision`, { version, decision: 'approve', remarks: 'Enjoy it' });

/** Meera Thakur, with a year of earned leave, and her officer Kavita Negi. */
export async function hireTeam(employee, officer) {
  const path = await mkdtemp(join(tmpdir(), 'personnel-'));
  await writeFile(
    join(path, 'employees.csv'),
    `employee_code,name,designation,office,department,reporting_officer_code
${officer},Kavita Negi,Officer,Theog,Revenue,
${employee},Meera Thakur,Clerk,Theog,Revenue,${officer}`,
  );
  await writeFile(
    join(path, 'balances.csv'),
    `employee_code,leave_type,year,opening\n${employee},EL,2027,300`,
  );
  await api('', 'POST', '/stand-in/import', { path });
  await rm(path, { recursive: true });
}
