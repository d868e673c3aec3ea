import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dateInIndia } from '@employee-records/core';
import { afterAll, describe, expect, it } from 'vitest';
import { version } from '../../src/package.js';
import { freePort } from '../support/cluster.js';
import { leave } from '../support/office.js';
import { bundleProgram, request, startScript } from '../support/program.js';

const program = bundleProgram();
const folder = mkdtempSync(join(tmpdir(), 'employee-records-demo-'));
afterAll(() => program.remove().then(() => rmSync(folder, { recursive: true })));

const run = (args: string[], env = {}) => program.start(args, env).ended;
const oneLine = (start: string) => ({ status: 1, stderr: expect.stringMatching(`^${start}.*\n$`) });
const login = (origin: string, employeeCode: string) =>
  request(`${origin}/auth/login`, { body: { employeeCode, password: 'service-book' } });

describe('the command line', () => {
  it('gives its version and its commands', async () => {
    expect(await run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
    const { stdout } = await run(['--help']);
    expect(stdout.match(/(?<=^ {2})[a-z]+/gm)!.join()).toBe(
      'demo,serve,codes,import,export,verify,reassign,clerk,help',
    );
  });

  it.each([
    '',
    'launch',
    'serve --port 70000',
    'serve --workers 0',
    'codes',
    'codes 100001 --new',
    'demo --clerk 100001',
    'demo --from files --host 0.0.0.0',
  ])('ends with status 2 for "%s"', async (line) => {
    expect(await run(line.split(' ').filter(Boolean))).toMatchObject({ status: 2, stdout: '' });
  });

  it('stops a server when the npm that started it is told to stop', async () => {
    const npm = startScript([process.env.npm_execpath!, 'run', 'stand-in', '--', '--port', '0']);
    const origin = await npm.origin;
    await npm.stop();
    await expect(request(`${origin}/health`)).rejects.toThrow('fetch failed');
  });

  it('says in one line that the proxy setting is no address', async () => {
    expect(await run(['serve'], { TRUST_PROXY: 'yes' })).toMatchObject(oneLine('Set TRUST_PROXY'));
  });

  it('says in one line that the database is not set, or not reachable', async () => {
    expect(await run(['serve'])).toMatchObject(oneLine('Set DATABASE_URL'));
    const ended = await run(['serve'], {
      DATABASE_URL: `postgres://me:secret@127.0.0.1:${await freePort()}/none`,
    });
    expect(ended).toMatchObject(oneLine('Cannot use the database'));
    expect(ended.stderr).not.toContain('secret');
  });
});

describe('demo', { timeout: 120_000 }, () => {
  it('holds its folder, and keeps what was done there through a crash', async () => {
    const args = ['demo', '--port', '0', '--data-dir', join(folder, 'data')];
    const first = program.start(args);
    const origin = await first.origin;
    const token = (await login(origin, '100001')).body.accessToken;
    const applied = await request(`${origin}/leave-applications`, {
      token,
      body: leave(dateInIndia(new Date())),
    });
    expect((await login(origin, '100009')).body.code).toBe('no-service-record');
    expect(await (await fetch(`${origin}/app/settings.js`)).text()).toContain('Rural Development Department');
    expect(await run(args)).toMatchObject(oneLine('Another demo is using'));
    expect((await first.stop('SIGKILL')).stdout).toMatch(/"service-book":\n {2}100001/);

    const second = program.start(args);
    const { body } = await request(`${await second.origin}/leave-applications`, { token });
    expect(body.items).toEqual([applied.body]);
    expect(await second.stop()).toMatchObject({ status: 0, stderr: '' });
  });

  it("previews a department's own files, or names their faults", async () => {
    const file = join(folder, 'staff.csv');
    const args = ['demo', '--port', '0', '--from', file, '--clerk', '007'];
    writeFileSync(file, 'employee_code,name,designation,office,department\n007,Meera,Clerk,Theog,Revenue\n');
    const preview = program.start(args);
    const { employee, accessToken: token } = (await login(await preview.origin, '007')).body;
    expect(employee.name).toBe('Meera');
    expect(
      (await request(`${await preview.origin}/office/people/${employee.id}/book`, { token })).status,
    ).toBe(200);
    expect((await login(await preview.origin, '100001')).status).toBe(401);
    expect((await preview.stop()).stdout).toContain('Nothing is saved');

    writeFileSync(file, 'employee_code,leave_type,year,opening\n007,EL,2027,30\n');
    expect(await run(args)).toMatchObject({ status: 1, stderr: expect.stringContaining('row 2') });
  });
});
