import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { leave, TODAY } from '../../server/test/support/office.js';
import { request, startScript } from '../../server/test/support/program.js';

describe('the stand-in', () => {
  const standIn = startScript(['--import', 'tsx', 'stand-in/src/main.ts', '--port', '0', '--now', TODAY]);
  let origin: string;
  beforeAll(async () => void (origin = await standIn.origin));
  afterAll(() => standIn.stop());

  const call = (path: string, body?: object, init = {}) =>
    request(origin + path, { token: 'stand-in:100001', body, ...init });
  const arm = (fault: string | null, more = {}) => call('/stand-in/fault', { fault, ...more });
  const applications = async () => (await call('/leave-applications')).body.total;

  it('signs in with any password, and takes its fixed token without signing in', async () => {
    const login = (employeeCode: string) => call('/auth/login', { employeeCode, password: 'anything' });
    const tokens = { accessToken: 'stand-in:100002', refreshToken: 'stand-in:100002' };
    expect((await login('100002')).body).toMatchObject(tokens);
    expect((await call('/auth/refresh', tokens)).body).toEqual(tokens);
    expect((await login('100009')).body.code).toBe('no-service-record');
    expect((await call('/auth/logout', {})).status).toBe(204);
    expect((await call('/me')).body).toMatchObject({
      employee: { employeeCode: '100001' },
      today: '2027-03-10',
    });
    for (const token of ['stand-in:nobody', '100001', ''])
      expect((await call('/me', undefined, { token })).status).toBe(401);
  });

  it('moves its clock, and the token never expires', async () => {
    await call('/stand-in/clock', { now: '2030-12-31T18:30:00Z' });
    expect((await call('/me')).body.today).toBe('2031-01-01');
    expect((await call('/stand-in/clock', { now: 'tomorrow' })).status).toBe(422);
    await call('/stand-in/clock', { now: TODAY });
  });

  it.each(['401', '409', '422', '500'])(
    'fails with %s as often as asked, under one path only',
    async (fault) => {
      const before = await applications();
      await arm(fault, { path: '/leave-applications', times: 2 });
      expect((await call('/me')).status).toBe(200);
      expect((await call('/leave-applications', leave('2027-04-01'))).body.status).toBe(Number(fault));
      expect((await call('/leave-applications')).status).toBe(Number(fault));
      expect(await applications()).toBe(before);
    },
  );

  it('gives the real record with a forced 409', async () => {
    const { body: current } = await call('/leave-applications', leave('2027-04-02'));
    await arm('409');
    const { body } = await call(`/leave-applications/${current.id}?version=1`, undefined, {
      method: 'DELETE',
    });
    expect(body).toMatchObject({ code: 'changed', current });
  });

  it('does nothing for a request that times out', async () => {
    const before = await applications();
    await arm('timeout');
    const attempt = call('/leave-applications', leave('2027-04-03'), { signal: AbortSignal.timeout(1500) });
    await expect(attempt).rejects.toMatchObject({ name: 'TimeoutError' });
    expect(await applications()).toBe(before);
  });

  it('commits a write whose reply it loses', async () => {
    const before = await applications();
    const send = () =>
      call('/leave-applications', leave('2027-04-04'), { headers: { 'idempotency-key': 'lost' } });
    await arm('lost-reply');
    await expect(send()).rejects.toThrow('fetch failed');
    expect(await applications()).toBe(before + 1);
    expect((await send()).status).toBe(201);
    expect(await applications()).toBe(before + 1);
  });

  it('is offline for the API alone, until cleared', async () => {
    await arm('offline', { times: 1000 });
    await expect(call('/health')).rejects.toThrow('fetch failed');
    await expect(call('/me')).rejects.toThrow('fetch failed');
    expect((await fetch(`${origin}/app/settings.js`)).status).toBe(200);
    await arm(null);
    expect((await call('/health')).status).toBe(200);
  });

  it('takes a fixed token again when its employee returns to service', async () => {
    const path = mkdtempSync(join(tmpdir(), 'employee-records-stand-in-'));
    onTestFinished(() => rmSync(path, { recursive: true }));
    const { name } = (await call('/me')).body.employee;
    for (const [active, status] of [
      ['no', 401],
      ['yes', 200],
    ]) {
      writeFileSync(
        join(path, 'staff.csv'),
        `employee_code,name,designation,office,department,active\n100001,${name},Clerk,Theog,Revenue,${active}\n`,
      );
      await call('/stand-in/import', { path, overwrite: true });
      expect((await call('/me')).status).toBe(status);
    }
  });

  it('appoints a clerk', async () => {
    const appoint = (employeeCode: string) =>
      call('/stand-in/clerk', { employeeCode, under: '100002', books: true });
    expect((await call('/office/overview')).status).toBe(403);
    expect([(await appoint('nobody')).status, (await appoint('100001')).status]).toEqual([404, 200]);
    expect((await call('/office/overview')).body.under.employeeCode).toBe('100002');
  });

  it('imports more files, and refuses with their faults', async () => {
    const path = mkdtempSync(join(tmpdir(), 'employee-records-stand-in-'));
    onTestFinished(() => rmSync(path, { recursive: true }));
    writeFileSync(join(path, 'openings.csv'), 'employee_code,leave_type,year,opening\n100001,EL,2027,12\n');
    expect(await call('/stand-in/import', { path })).toMatchObject({
      status: 422,
      body: { faults: [{ row: 2 }] },
    });
    expect((await call('/stand-in/import', { path: join(path, 'missing') })).status).toBe(422);
    expect((await call('/stand-in/import', { path, overwrite: true })).body.changed).toBe(1);
    expect((await call('/leave-balances/EL/ledger')).body.opening).toBe(12);
  });
});
